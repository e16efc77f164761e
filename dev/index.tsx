import "../utils/prepareRuntime";
import { registerRootComponent } from "expo";
import { App } from "../App";
import { API_URL } from "../constants/env";
import { createServices } from "../services";
import { realDevice } from "../services/device";
import { sendInBackground } from "../services/outbox/background";
import DevBar from "./app/DevBar";
import { pushStandIn } from "./app/pushStandIn";
import { simulatedPosition } from "./app/simulatedPosition";

const device = realDevice(API_URL);
const position = simulatedPosition(device.position);
const services = createServices({ ...device, position, push: pushStandIn });
sendInBackground(services);

registerRootComponent(() => (
  <App services={services}>
    <DevBar position={position} />
  </App>
));
