export default {
  title: "Month",
};
