import { getContactUrls } from "./contactUrls";

test("removes the punctuation of a phone number", () => {
  expect(getContactUrls({ phone: "+1 (608) 555-0142", email: "" })).toMatchObject({
    call: "tel:+16085550142",
    text: "sms:+16085550142",
  });
});

test("does not dial an extension as part of the number", () => {
  expect(getContactUrls({ phone: "608-555-0142 ext. 12", email: "" }).call).toBe("tel:6085550142");
});

test("has no URLs without digits or an address", () => {
  expect(getContactUrls({ phone: "ask at the desk", email: "" })).toEqual({ call: null, text: null, email: null });
});

test("encodes URL syntax in an email address", () => {
  expect(getContactUrls({ phone: "", email: "a?b&c@example.com" }).email).toBe("mailto:a%3Fb%26c@example.com");
});
