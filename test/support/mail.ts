/** The mails that an address has received, once the queue is empty. */
export async function mailsTo(server, { email }) {
  await server.jobsDone();
  return server.inbox.mails.filter(({ to }) => to === email);
}

export const codesIn = (mail) => [...mail.text.matchAll(/code=(\w+)/g)].map(([, code]) => code);

export const lastCode = async (server, user) => codesIn((await mailsTo(server, user)).at(-1))[0];
