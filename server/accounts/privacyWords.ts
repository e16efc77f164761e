import type { Translated } from "@shelftrail/domain/language";

interface Words {
  title: string;
  lead: string;
  sections: { heading: string; points: string[] }[];
}

export const PRIVACY_WORDS: Translated<Words> = {
  en: {
    title: "Privacy",
    lead: "A company uses Shelftrail to plan its field team's routes and to record their visits to stores. That company decides how the data is used. It is kept on the server that shows you this page.",
    sections: [
      {
        heading: "What is collected",
        points: [
          "Your account: name, e-mail or phone number, role, language and badge photo. Your password is kept only as a hash.",
          "What the company enters to plan your days: home position, shift, way of travelling and absences.",
          "Your work: the times of each visit, your answers, reasons and photos, when and how each photo was taken, and which documents you opened.",
          "Your position when you check in, check out or skip a stop, with its accuracy and whether the phone reports it as simulated. The app does not follow you between stores or in the background.",
          "When your phone last reached the server, the app's version, and an address for notifications. The server uses your IP address to limit wrong passwords, and its logs may hold it.",
        ],
      },
      {
        heading: "Who sees it",
        points: [
          "Your company's supervisors and admins. They can pass reports of your visits, with your name and photos, to their clients.",
          "Whoever scans your valid badge sees its photo, your name, the company and its validity.",
          "Mail goes through the server's mail provider. Notifications go through Expo, and Apple or Google. Maps come from Mapbox, which learns your IP address and the area shown.",
          "The app has no advertising, and does not track you across other apps or sites.",
        ],
      },
      {
        heading: "On your phone",
        points: [
          "Your routes, documents and badge are kept there to work without signal, until you sign out. Unsent work stays until it is sent.",
          "The app uses the camera, and reads the pictures that you choose, only when you ask it to. A fingerprint or face is checked by the phone, and never reaches the app.",
        ],
      },
      {
        heading: "Deleting your data",
        points: [
          "Open Profile, then Delete my account. If you can no longer sign in, ask your company's admin to erase it.",
          "That erases your name, e-mail, phone number, badge photo and home position. Past visits, with their positions and photos, stay with the company under a pseudonym until its workspace is deleted. The server's backups may hold earlier copies.",
          "For a copy of your data, a correction or any question, ask your company's admin.",
        ],
      },
    ],
  },
  pt: {
    title: "Privacidade",
    lead: "Uma empresa usa o Shelftrail para planejar os roteiros da sua equipe de campo e registrar as visitas às lojas. É essa empresa que decide como os dados são usados. Eles ficam no servidor que mostra esta página.",
    sections: [
      {
        heading: "O que é coletado",
        points: [
          "Sua conta: nome, e-mail ou telefone, função, idioma e foto do crachá. Da sua senha, guarda-se apenas um hash.",
          "O que a empresa informa para planejar seus dias: posição da sua casa, turno, meio de transporte e ausências.",
          "Seu trabalho: os horários de cada visita, suas respostas, motivos e fotos, quando e como cada foto foi tirada, e quais documentos você abriu.",
          "Sua posição ao fazer check-in, fazer check-out ou pular uma parada, com a precisão e se o celular a indica como simulada. O aplicativo não segue você entre as lojas nem em segundo plano.",
          "Quando seu celular falou com o servidor pela última vez, a versão do aplicativo e um endereço para notificações. O servidor usa seu endereço IP para limitar senhas erradas, e os registros dele podem contê-lo.",
        ],
      },
      {
        heading: "Quem vê",
        points: [
          "Os supervisores e administradores da sua empresa. Eles podem repassar aos clientes relatórios das suas visitas, com seu nome e suas fotos.",
          "Quem lê o QR code do seu crachá válido vê a foto, seu nome, a empresa e a validade.",
          "Os e-mails passam pelo provedor de e-mail do servidor. As notificações passam pela Expo e pela Apple ou pelo Google. Os mapas vêm da Mapbox, que recebe seu endereço IP e a área mostrada.",
          "O aplicativo não tem publicidade e não rastreia você em outros aplicativos ou sites.",
        ],
      },
      {
        heading: "No seu celular",
        points: [
          "Seus roteiros, documentos e crachá ficam nele para funcionar sem sinal, até você sair da conta. O trabalho não enviado fica até ser enviado.",
          "O aplicativo só usa a câmera, e só lê as imagens que você escolhe, quando você pede. A digital ou o rosto são conferidos pelo celular e nunca chegam ao aplicativo.",
        ],
      },
      {
        heading: "Como excluir seus dados",
        points: [
          "Abra Perfil e depois Excluir minha conta. Se você não consegue mais entrar, peça ao administrador da sua empresa que a apague.",
          "Isso apaga seu nome, e-mail, telefone, foto do crachá e a posição da sua casa. As visitas passadas, com suas posições e fotos, ficam com a empresa sob um pseudônimo até a empresa ser excluída. Os backups do servidor podem conter cópias anteriores.",
          "Para obter uma cópia dos seus dados, corrigi-los ou tirar dúvidas, fale com o administrador da sua empresa.",
        ],
      },
    ],
  },
};
