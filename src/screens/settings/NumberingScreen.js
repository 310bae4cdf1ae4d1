import { FormNumberField, QueryScreen } from "../../components";
import { createNumberingSchema } from "../../domain/business/numberingForm";
import { advanceDocumentNumbers, getNextDocumentNumbers } from "../../services/business/documentNumbering";
import { useServiceQuery } from "../../state/useServiceQuery";
import { SettingsForm } from "./SettingsForm";

const TITLE = "Numbering";

export function NumberingScreen() {
  const query = useServiceQuery(getNextDocumentNumbers);
  return (
    <QueryScreen query={query} title={TITLE}>
      {(nextNumbers) => (
        <SettingsForm
          title={TITLE}
          note="Carry on from your old books. A number is never used twice, so once you move it forward it can’t go back."
          icon="list-outline"
          color="indigo"
          schema={createNumberingSchema(nextNumbers)}
          defaultValues={{ quote: String(nextNumbers.quote), invoice: String(nextNumbers.invoice) }}
          service={advanceDocumentNumbers}
        >
          {(form) => (
            <>
              <FormNumberField
                form={form}
                name="quote"
                nextName="invoice"
                label="Next quote number"
                prefix="Q-"
                isInteger
              />
              <FormNumberField form={form} name="invoice" label="Next invoice number" prefix="INV-" isInteger />
            </>
          )}
        </SettingsForm>
      )}
    </QueryScreen>
  );
}
