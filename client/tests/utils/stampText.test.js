import { formatHeading, formatStampText } from "../../utils/capture/stampText";

const CAPTURE = { capturedAt: "2027-01-08T09:41:07.250-08:00", projectName: "Alder Street Residence" };
const POSITION = { lat: 45.52306, lng: -122.67648, accuracyM: 4, altitudeM: 52 };

test("a full stamp has every field", () => {
  expect(formatStampText({ ...CAPTURE, ...POSITION, headingDeg: 47 })).toBe(
    "2027-01-08 09:41 -08:00 · 45.52306, -122.67648 (±4 m) · 47° NE · 52 m · Alder Street Residence",
  );
});

test("a stamp without readings says Location unavailable", () => {
  expect(formatStampText(CAPTURE)).toBe("2027-01-08 09:41 -08:00 · Location unavailable · Alder Street Residence");
});

test("zero is a valid latitude, heading and elevation", () => {
  expect(formatStampText({ ...CAPTURE, lat: 0, lng: 0, headingDeg: 0, altitudeM: 0 })).toContain(
    "0.00000, 0.00000 · 0° N · 0 m",
  );
});

test("a heading of 359.7 rounds to north", () => {
  expect(formatHeading(359.7)).toBe("0° N");
});
