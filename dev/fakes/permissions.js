/** Permission states as the system keeps them. An undetermined permission is granted when it is requested. */
export function createFakePermissions() {
  const statuses = { location: "undetermined", camera: "undetermined", notifications: "undetermined" };

  function getPermission(name) {
    const status = statuses[name] === "approximate" ? "granted" : statuses[name];
    return { status, canAskAgain: status !== "denied" };
  }

  return {
    getPermission,
    isApproximate: (name) => statuses[name] === "approximate",
    requestPermission(name) {
      if (statuses[name] === "undetermined") statuses[name] = "granted";
      return getPermission(name);
    },
    setPermission(name, status) {
      if (!(name in statuses)) throw new Error(`name must be one of ${Object.keys(statuses)}, received ${name}`);
      statuses[name] = status;
    },
  };
}
