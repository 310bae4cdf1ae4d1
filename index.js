import { registerRootComponent } from "expo";

import { App } from "./App";
import { createDevice } from "./src/device/createDevice";

const device = createDevice();

registerRootComponent(() => <App device={device} />);
