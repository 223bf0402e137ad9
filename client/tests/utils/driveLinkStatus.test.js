import openApi from "../../../server/openapi.json";
import { getLinkBadge, getLinkProblem } from "../../utils/drives/driveLinkStatus";

const LINK = { enabled: true, pendingCount: 2, lastError: null, isOwnDrive: true, userName: "Dan Kowalski" };

test.each([
  [{}, "Syncing"],
  [{ pendingCount: 0 }, "Up to date"],
  [{ lastError: "drive_unavailable" }, "Delayed"],
  [{ lastError: "drive_reconnect_required", pendingCount: 0 }, "Paused"],
  [{ lastError: "drive_full", enabled: false }, "Off"],
])("a link with %j has the badge %s", (fields, expectedLabel) => {
  expect(getLinkBadge({ ...LINK, ...fields }).label).toBe(expectedLabel);
});

test.each(openApi.components.schemas.DriveErrorCode.enum)("%s has a message", (lastError) => {
  expect(getLinkProblem({ ...LINK, lastError }).message).toEqual(expect.any(String));
});

test("another user's revoked drive names who can reconnect it", () => {
  expect(getLinkProblem({ ...LINK, lastError: "drive_reconnect_required", isOwnDrive: false })).toEqual({
    message: expect.stringContaining("Dan Kowalski"),
    remedies: [],
  });
});
