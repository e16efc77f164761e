import { Fragment, useState, type ReactNode } from "react";
import { Divider } from "react-native-paper";
import { AppText, Button, Card, Pill } from "../../components";
import { spacing, type Tone } from "../../constants/theme";
import { useFormat, useTexts } from "../../hooks";

const ITEMS_A_STEP = 50;

interface Props<Item> {
  title: string;
  tone: Tone;
  hint?: string;
  items: readonly Item[];
  /** How many show before more are asked for. */
  first?: number;
  render(item: Item): ReactNode;
  /** Stands above the items. */
  children?: ReactNode;
}

/** One kind of thing that a preview has to say, with its count and its first few. */
export default function Section<Item>(props: Props<Item>) {
  const { title, tone, hint, items, first = 5, render, children } = props;
  const t = useTexts("imports");
  const format = useFormat();
  const [most, setMost] = useState(first);
  if (items.length === 0) return null;

  return (
    <Card
      title={title}
      gap={spacing.sm}
      trailing={<Pill soft tone={tone} label={format.number(items.length)} />}
    >
      {hint ? (
        <AppText variant="small" muted>
          {hint}
        </AppText>
      ) : null}
      {children}
      {items.slice(0, most).map((item, index) => (
        <Fragment key={index}>
          <Divider />
          {render(item)}
        </Fragment>
      ))}
      {most < items.length && (
        <Button
          compact
          variant="text"
          label={t("showMore", { count: Math.min(ITEMS_A_STEP, items.length - most) })}
          onPress={() => setMost(most + ITEMS_A_STEP)}
        />
      )}
    </Card>
  );
}
