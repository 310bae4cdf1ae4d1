import { zodResolver } from "@hookform/resolvers/zod";
import { useRef, useState } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet } from "react-native";

import {
  Button,
  Card,
  FittedText,
  FormTextField,
  Icon,
  playHaptic,
  QueryScreen,
  Row,
  Screen,
  showToast,
  Text,
} from "../../components";
import { signerSchema } from "../../domain/estimates/acceptanceFields";
import { acceptEstimate } from "../../services/estimates/acceptEstimate";
import { getCustomerView } from "../../services/estimates/getCustomerView";
import { useServiceRunner } from "../../state/ServiceProvider";
import { useServiceQuery } from "../../state/useServiceQuery";
import { spacing } from "../../theme";
import { formatMoney } from "../../utils/money";
import { joinDetails, joinWithAnd } from "../../utils/text";
import { closeEstimateRoutes } from "../estimates/estimateNavigation";
import { formatDeposit } from "./PresentTotalsBar";
import { SignaturePad } from "./SignaturePad";

const TITLE = "Sign to accept";

function AgreementCard({ view }) {
  const optionNames = view.options.filter((option) => option.isAccepted).map((option) => option.name);
  const details = [
    optionNames.length > 0 && { icon: "checkmark-circle", text: `With ${joinWithAnd(optionNames)}` },
    view.deposit && { icon: "wallet", text: formatDeposit(view.deposit) },
    view.revisionNote && { icon: "swap-horizontal", text: view.revisionNote },
  ];
  return (
    <Card style={styles.agreement}>
      <Text variant="row" numberOfLines={2}>
        {joinDetails([view.title || "Total", view.variantLabel])}
      </Text>
      <FittedText variant="hero" text={formatMoney(view.totalCents)} />
      {details.filter(Boolean).map(({ icon, text }) => (
        <Row key={icon} gap={spacing.sm}>
          <Icon name={icon} size={18} color="green" />
          <Text color="textSecondary" style={styles.detail}>
            {text}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

function SignForm({ view, navigation }) {
  const runService = useServiceRunner();
  const canvasRef = useRef(null);
  const [hasSignature, setHasSignature] = useState(false);
  const form = useForm({ resolver: zodResolver(signerSchema), defaultValues: { signerName: view.customerName } });
  const { estimateId } = view;
  const signatureError = form.formState.errors.root?.signature?.message;

  async function acceptSignature({ signerName }) {
    if (!hasSignature) {
      playHaptic("error");
      form.setError("root.signature", { message: "Sign in the box first" });
      return;
    }
    const signatureUri = await canvasRef.current.exportPng();
    await runService(acceptEstimate, { estimateId, signerName, signatureUri });
    playHaptic("save");
    showToast({ message: "Signed. Thank you!" });
    closeEstimateRoutes(navigation, { name: "EstimateDetail", params: { estimateId } });
  }

  function handleDrawingChange(strokes) {
    // A stroke of one point is a stray touch.
    setHasSignature(strokes.some((stroke) => stroke.points.length > 1));
    form.clearErrors("root.signature");
  }

  return (
    <Screen
      title={TITLE}
      subtitle={`${view.quoteNumber} · ${view.business.name}`}
      bottomBar={
        <>
          {signatureError ? (
            <Text role="alert" variant="label" color="red" align="center">
              {signatureError}
            </Text>
          ) : (
            <Text variant="caption" align="center">
              Signing accepts this price and its terms.
            </Text>
          )}
          <Row gap={spacing.sm}>
            <Button
              title="Clear"
              variant="neutral"
              onPress={() => canvasRef.current.clear()}
              style={styles.clearButton}
            />
            <Button
              title="Accept"
              icon="checkmark"
              onPress={() => form.handleSubmit(acceptSignature)()}
              style={styles.acceptButton}
            />
          </Row>
        </>
      }
    >
      <AgreementCard view={view} />
      <FormTextField form={form} name="signerName" label="Your name" kind="name" />
      <SignaturePad canvasRef={canvasRef} isInvalid={Boolean(signatureError)} onChange={handleDrawingChange} />
    </Screen>
  );
}

export function SignScreen({ navigation, route }) {
  const query = useServiceQuery(getCustomerView, { estimateId: route.params.estimateId });
  return (
    <QueryScreen query={query} title={TITLE}>
      {(view) => <SignForm view={view} navigation={navigation} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  agreement: { gap: 2, paddingVertical: spacing.md },
  detail: { flex: 1 },
  clearButton: { flexGrow: 1 },
  acceptButton: { flexGrow: 4 },
});
