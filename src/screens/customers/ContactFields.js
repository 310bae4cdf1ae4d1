import { FormTextField } from "../../components";

export function ContactFields({ form }) {
  return (
    <>
      <FormTextField form={form} name="phone" nextName="email" label="Phone" kind="phone" />
      <FormTextField form={form} name="email" nextName="siteAddress" label="Email" kind="email" />
      <FormTextField form={form} name="siteAddress" nextName="notes" label="Site address" kind="address" />
      <FormTextField form={form} name="notes" label="Notes" placeholder="Gate code, dogs, where to park" isMultiline />
    </>
  );
}
