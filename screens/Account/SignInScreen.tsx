import {
  chooseWorkspace,
  getSignUp,
  requestMagicLink,
  signIn,
} from "@shelftrail/domain/api/accounts";
import { accountInactive } from "@shelftrail/domain/api/problems";
import { useRef, useState } from "react";
import type { TextInput } from "react-native";
import {
  AppText,
  Button,
  Column,
  Dialog,
  errorMessage,
  ListGroup,
  ListRow,
  Note,
  PasswordField,
  TextField,
} from "../../components";
import { spacing } from "../../constants/theme";
import {
  useApiForm,
  useApiMutation,
  useApiQuery,
  useAppDispatch,
  useAppSelector,
  useServices,
  useTexts,
} from "../../hooks";
import { isRefusal } from "../../services/api/errors";
import { preferencesChanged } from "../../store/preferencesSlice";
import type { ScreenProps } from "../../types/navigation";
import { EMAIL_INPUT } from "./emailInput";
import GuestFrame from "./GuestFrame";
import { contactIn, signInForm } from "./signInForm";

const PATIENCE_MS = 10_000;

type Choice = Parameters<typeof chooseWorkspace>[0];

export default function SignInScreen({ navigation }: ScreenProps<"SignInScreen">) {
  const t = useTexts("account");
  const { api, session } = useServices();
  const dispatch = useAppDispatch();
  const lastEnd = useAppSelector((state) => state.session.lastEnd);
  const lastEmail = useAppSelector((state) => state.preferences.lastEmail);
  const passwordInput = useRef<TextInput>(null);
  const [choice, setChoice] = useState<Choice>();
  const [hasNoMailbox, setHasNoMailbox] = useState(false);
  const signUp = useApiQuery(getSignUp).data;
  const mailLink = useApiMutation(requestMagicLink, {
    onSuccess(_, { body }) {
      dispatch(preferencesChanged({ lastEmail: body.email }));
      navigation.navigate("MagicLinkScreen");
    },
  });

  const form = useApiForm(signInForm, {
    defaultValues: { contact: lastEmail ?? "", password: "" },
    guard: false,
    async onSubmit({ contact, ...typed }) {
      const body = { ...contactIn(contact), ...typed };
      try {
        await session.begin(await api.call(signIn, { body, timeoutMs: PATIENCE_MS }));
      } catch (error) {
        if (!isRefusal(error, chooseWorkspace)) throw error;
        setChoice(error.details as Choice);
      }
    },
  });

  async function enter(companyId: string) {
    setChoice(undefined);
    form.setValue("companyId", companyId);
    await form.submit();
    form.setValue("companyId", undefined);
  }

  async function askForLink() {
    if (!(await form.trigger("contact", { shouldFocus: true }))) return;
    const { email } = contactIn(form.getValues("contact"));
    if (email) mailLink.mutate({ body: { email }, timeoutMs: PATIENCE_MS });
    else setHasNoMailbox(true);
  }

  return (
    <GuestFrame
      title={t("signIn.title")}
      exit={
        signUp?.open && {
          label: t("signIn.newCompany"),
          onPress: () => navigation.navigate("CreateWorkspaceScreen"),
        }
      }
    >
      {lastEnd === "expired" && <Note message={t("signIn.expired")} />}
      {lastEnd === "deactivated" && (
        <Note tone="warning" message={errorMessage(accountInactive())} />
      )}
      <TextField
        {...EMAIL_INPUT}
        control={form.control}
        name="contact"
        label={t("signIn.contact")}
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t("password")}
        inputRef={passwordInput}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      {form.refusal && <Note tone="error" message={form.refusal} />}
      <Button label={t("signIn.title")} busy={form.saving} onPress={form.submit} />
      <Column gap={spacing.xs}>
        <AppText variant="small" muted centred>
          {t("signIn.byLinkHint")}
        </AppText>
        <Button
          variant="outlined"
          compact
          icon="email-outline"
          label={t("signIn.byLink")}
          busy={mailLink.isPending}
          onPress={askForLink}
        />
      </Column>
      <Dialog
        visible={hasNoMailbox}
        title={t("signIn.noEmail")}
        message={t("signIn.noEmailHint")}
        onClose={() => setHasNoMailbox(false)}
        action={{
          label: t("signIn.haveLink"),
          onPress() {
            setHasNoMailbox(false);
            navigation.navigate("SetPasswordScreen");
          },
        }}
      />
      {choice && (
        <Dialog
          title={t("signIn.chooseWorkspace")}
          message={errorMessage(chooseWorkspace(choice))}
          onClose={() => setChoice(undefined)}
        >
          <ListGroup>
            {choice.workspaces.map(({ id, name }) => (
              <ListRow key={id} icon="domain" title={name} onPress={() => enter(id)} />
            ))}
          </ListGroup>
        </Dialog>
      )}
    </GuestFrame>
  );
}
