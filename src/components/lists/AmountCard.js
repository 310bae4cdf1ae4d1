import { spacing } from "../../theme";
import { Badge } from "../basics/Badge";
import { FittedText } from "../basics/FittedText";
import { Row } from "../basics/Row";
import { Text } from "../basics/Text";
import { Card } from "./Card";

/** The headline amount of a detail screen, with its status `badge`. `children` follow below. */
export function AmountCard({ caption, amount, color, badge, children, ...props }) {
  return (
    <Card {...props}>
      <Row justify="space-between" isWrapping gap={spacing.xs}>
        <Text variant="caption">{caption}</Text>
        {badge ? <Badge {...badge} /> : null}
      </Row>
      <FittedText text={amount} variant="hero" color={color} />
      {children}
    </Card>
  );
}
