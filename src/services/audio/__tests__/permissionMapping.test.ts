import { mapPermissions } from "../permissionMapping";

function createPermissions(response) {
  const readPermission = async () => response;
  return mapPermissions(readPermission, readPermission);
}

test.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [{ granted: false, canAskAgain: true }, "undetermined"],
  [{ granted: false, canAskAgain: false }, "denied"],
])("the native response %j is %s", async (response, expected) => {
  expect(await createPermissions(response).getPermission()).toBe(expected);
});

test("a refused prompt stays denied although the system could ask again", async () => {
  const permissions = createPermissions({ granted: false, canAskAgain: true });
  await permissions.requestPermission();
  expect(await permissions.getPermission()).toBe("denied");
});
