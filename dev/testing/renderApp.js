import { render } from "@testing-library/react-native";
import { View } from "react-native";

import { App } from "../../App";
import { createServiceContext } from "../../src/services/createServiceContext";
import { WALK_SCRIPTS } from "../fakeLocation";
import { DEFAULT_DATE } from "../fakes/clock";
import { FakeDatePicker, FakePager } from "../fakes/views";
import { SCENARIOS } from "../sampleData";
import { createTestDevice } from "./createTestDevice";

const TEST_VIEWS = {
  Pager: FakePager,
  DatePicker: FakeDatePicker,
  HtmlPreview: (props) => <View accessible {...props} />,
};

/**
 * Renders the whole app on a test device. `prepare(context)` adds data after the scenario and before the launch.
 * Resolves to `{ device, context, prepared }`, where `prepared` is the result of `prepare`. `context` is on a connection
 * of its own, so writing through it later does not refresh the screen.
 */
export async function renderApp({ scenario = "business", date = DEFAULT_DATE, prepare } = {}) {
  const device = createTestDevice({ views: TEST_VIEWS, walkScripts: WALK_SCRIPTS });
  const context = await createServiceContext(device);
  await SCENARIOS[scenario](context);
  device.controls.setDate(date);
  const prepared = await prepare?.(context);
  // Queries and list timers update the screen between a test's steps, as on a phone, so React must not warn about
  // updates outside act(). Tests wait with findBy*, and Testing Library sets the flag again inside its own act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await render(<App device={device} />);
  return { device, context, prepared };
}
