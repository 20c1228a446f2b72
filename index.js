import { registerRootComponent } from "expo";
import App from "./App";
import { unavailableBilling } from "./services/billing";
import { deviceServices } from "./services/device";

const services = {
  ...deviceServices,
  billing: unavailableBilling,
  serverOrigin: process.env.EXPO_PUBLIC_SERVER_ORIGIN
};

registerRootComponent(() => <App services={services} />);
