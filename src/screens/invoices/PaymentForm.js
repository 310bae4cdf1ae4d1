import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";

import {
  Button,
  FormDateField,
  FormNumberField,
  FormSegmentedControl,
  FormTextField,
  IconButton,
  Screen,
  useDiscardGuard,
} from "../../components";
import { createPaymentSchema, formatPaymentMethod, PAYMENT_METHODS } from "../../domain/invoices/payments";
import { useCurrentDate } from "../../state/useCurrentDate";
import { formatMoney, formatMoneyInput } from "../../utils/money";
import { PAYMENT_METHOD_ICONS } from "./paymentMethodIcons";

/**
 * `onSave(fields, allowLeaving)` and `onDelete(allowLeaving)` do the write, then call `allowLeaving` and navigate.
 * `initialValues` needs only `amountCents`.
 */
export function PaymentForm(props) {
  const { title, subtitle, saveTitle, kind, currency, maxAmountCents, initialValues, onSave, onDelete } = props;
  const currentDate = useCurrentDate();
  const {
    amountCents,
    date = currentDate,
    method = currency === "USD" ? "check" : "transfer",
    note = "",
  } = initialValues;
  const form = useForm({
    resolver: zodResolver(createPaymentSchema({ kind, maxAmountCents })),
    defaultValues: { amountCents: formatMoneyInput(amountCents), date, method, note },
  });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const submitForm = form.handleSubmit((fields) => onSave(fields, allowLeaving));

  const isRefund = kind === "refund";
  const methodOptions = PAYMENT_METHODS.map((value) => ({
    value,
    label: formatPaymentMethod(value, currency),
    icon: PAYMENT_METHOD_ICONS[value],
  }));

  return (
    <Screen
      header="close"
      title={title}
      subtitle={subtitle}
      headerRight={
        onDelete && (
          <IconButton
            icon="trash-outline"
            label={`Delete ${kind}`}
            color="red"
            onPress={() => onDelete(allowLeaving)}
          />
        )
      }
      bottomBar={<Button title={saveTitle} haptic="save" onPress={submitForm} />}
    >
      <FormNumberField
        form={form}
        name="amountCents"
        label="Amount"
        prefix="$"
        hint={`Up to ${formatMoney(maxAmountCents)}`}
        isLarge
        autoFocus={!onDelete}
      />
      <FormSegmentedControl
        form={form}
        name="method"
        label={isRefund ? "Refunded by" : "Paid by"}
        options={methodOptions}
      />
      <FormDateField
        form={form}
        name="date"
        label={isRefund ? "Date refunded" : "Date received"}
        maximumDate={currentDate}
        currency={currency}
      />
      <FormTextField
        form={form}
        name="note"
        label="Note"
        placeholder={`${formatPaymentMethod("check", currency)} number or reference`}
        hint="For you and your bookkeeper. It is not printed."
      />
    </Screen>
  );
}
