import { inviteFormSchema, parseEmailList, parseInvitationCode } from "../../utils/members/invitations";

test.each([
  [" Dan@Example.com ", ["dan@example.com"]],
  ["a@example.com, b@example.com;c@example.com\nA@example.com,", ["a@example.com", "b@example.com", "c@example.com"]],
  ['"Kowalski, Dan" <dan@example.com>; Linh Nguyễn <linh@example.com>', ["dan@example.com", "linh@example.com"]],
])("parseEmailList reads %j", (text, expectedEmails) => {
  expect(parseEmailList(text)).toEqual(expectedEmails);
});

test.each(["linh@example", "(linh@example.com)", "mailto:linh@example.com", "linh..nguyen@example.com"])(
  "the invite form names the invalid entry %j",
  (entry) => {
    expect(() => inviteFormSchema.validateSync({ email: `dan@example.com ${entry}` })).toThrow(`“${entry}”`);
  },
);

test.each(["sean.o'brien+site@mail.example.co.uk", "łukasz@przykład.pl"])("the invite form accepts %j", (email) => {
  expect(inviteFormSchema.isValidSync({ email })).toBe(true);
});

test("the invite form refuses more than 50 addresses", () => {
  const email = Array.from({ length: 51 }, (_, index) => `worker${index}@example.com`).join(" ");

  expect(() => inviteFormSchema.validateSync({ email })).toThrow("up to 50 people");
});

test.each(["7KQ2M-X94TB", " 7kq2m – x94tb ", "<https://api.example.com/invitations/7KQ2M-X94TB?source=mail>"])(
  "parseInvitationCode reads %j",
  (text) => {
    expect(parseInvitationCode(text)).toBe("7KQ2MX94TB");
  },
);

test.each(["", "7KQ2M", "https://example.com/"])("parseInvitationCode refuses %j", (text) => {
  expect(parseInvitationCode(text)).toBeNull();
});
