import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { createTestContext } from "../../dev/testing/createTestContext";
import { createTestCustomer } from "../../dev/testing/fixtures";
import { listCustomers } from "../services/customers/listCustomers";
import { ServiceProvider } from "./ServiceProvider";
import { useServiceQuery } from "./useServiceQuery";

const Stack = createNativeStackNavigator();
const CoverScreen = () => null;

/** Renders a screen that shows the number of customers, and covers it with another. */
async function renderCoveredScreen() {
  const context = await createTestContext();
  const navigation = createNavigationContainerRef();
  const service = jest.fn(() => listCustomers(context, { limit: 10 }));
  const onRender = jest.fn();

  function CountScreen() {
    onRender();
    return <Text>{useServiceQuery(service).data?.length} customers</Text>;
  }

  // Query results arrive between the test's steps.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await render(
    <ServiceProvider context={context}>
      <NavigationContainer ref={navigation}>
        <Stack.Navigator>
          <Stack.Screen name="Count" component={CountScreen} />
          <Stack.Screen name="Cover" component={CoverScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </ServiceProvider>,
  );
  await screen.findByText("0 customers");
  service.mockClear();
  onRender.mockClear();
  await act(() => navigation.navigate("Cover"));
  return { context, service, onRender, uncover: () => act(() => navigation.goBack()) };
}

test("covering and uncovering a screen does not render it", async () => {
  const { onRender, uncover } = await renderCoveredScreen();
  await uncover();
  expect(onRender).not.toHaveBeenCalled();
});

test("a commit does not run the query of a covered screen", async () => {
  const { context, service } = await renderCoveredScreen();
  await createTestCustomer(context);
  expect(service).not.toHaveBeenCalled();
});

test("an uncovered screen shows what was committed meanwhile", async () => {
  const { context, uncover } = await renderCoveredScreen();
  await createTestCustomer(context);
  await uncover();
  expect(await screen.findByText("1 customers")).toBeOnTheScreen();
});
