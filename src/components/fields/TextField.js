import { FieldFrame } from "./FieldFrame";
import { InputBox } from "./InputBox";

const INPUT_PROPS_BY_KIND = {
  text: { autoCapitalize: "sentences" },
  name: { autoCapitalize: "words", autoCorrect: false },
  email: { icon: "mail-outline", inputMode: "email", autoCapitalize: "none", autoCorrect: false },
  phone: { icon: "call-outline", inputMode: "tel" },
  address: { icon: "location-outline", autoCapitalize: "words", autoCorrect: false },
  code: { autoCapitalize: "characters", autoCorrect: false },
};

export function TextField({ label, accessibilityLabel = label, kind = "text", error, hint, style, ...props }) {
  return (
    <FieldFrame label={label} error={error} hint={hint} style={style}>
      <InputBox label={accessibilityLabel} error={error} {...INPUT_PROPS_BY_KIND[kind]} {...props} />
    </FieldFrame>
  );
}
