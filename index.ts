import "./utils/prepareRuntime";
import { registerRootComponent } from "expo";
import { createElement } from "react";
import App from "./App";
import { createServices } from "./services";
import { realDevice } from "./services/device";

const services = createServices(realDevice());

registerRootComponent(() => createElement(App, { services }));
