import { CommonActions } from "@react-navigation/native";

const ESTIMATE_ROUTE_NAMES = ["EstimateEditor", "EstimateDetail", "Present", "Sign"];

function replaceRoutes(navigation, getRoutes) {
  navigation.dispatch((state) => {
    const routes = getRoutes(state.routes);
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
  });
}

/** Returns to the route `name` of this estimate if the stack holds one, and pushes it otherwise. */
export function openEstimateRoute(navigation, name, params) {
  replaceRoutes(navigation, (routes) => {
    const index = routes.findIndex((route) => route.name === name && route.params.estimateId === params.estimateId);
    if (index === -1) return [...routes, { name, params }];
    return [...routes.slice(0, index), { ...routes[index], params }];
  });
}

/** Closes the editor, detail, Present and Sign routes at the top of the stack, then opens `nextRoute` if given. */
export function closeEstimateRoutes(navigation, nextRoute) {
  replaceRoutes(navigation, (routes) => {
    const lastKeptIndex = routes.findLastIndex((route) => !ESTIMATE_ROUTE_NAMES.includes(route.name));
    return [...routes.slice(0, lastKeptIndex + 1), ...(nextRoute ? [nextRoute] : [])];
  });
}

/** A draft opens in the editor, and any other estimate on its detail screen. */
export function getEstimateRouteName({ status }) {
  return status === "draft" ? "EstimateEditor" : "EstimateDetail";
}
