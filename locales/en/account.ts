export default {
  version: "Version {{version}}",
  signIn: "Sign in",
  email: "E-mail",
  password: "Password",
};
