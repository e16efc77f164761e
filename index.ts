import "./utils/prepareRuntime";
import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "./App";
import { createServices } from "./services";
import { realDevice } from "./services/device";
import { sendInBackground } from "./services/outbox/background";
import { launch } from "./utils/launch";

launch(() => {
  const services = createServices(realDevice());
  sendInBackground(services);
  registerRootComponent(() => createElement(App, { services }));
});
