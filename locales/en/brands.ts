export default {
  title: "Brands",
};
