import { ListGroup, ListRow } from "../../components";
import { useTexts } from "../../hooks";
import { EXAMPLE_ICONS, EXAMPLES, type Example } from "./examples";

interface Props {
  title?: string;
  onPick(example: Example): void;
}

export default function ExampleList({ title, onPick }: Props) {
  const t = useTexts("templates");
  return (
    <ListGroup title={title}>
      {EXAMPLES.map((example) => (
        <ListRow
          key={example}
          icon={EXAMPLE_ICONS[example]}
          title={t(`examples.${example}.name`)}
          detail={t(`examples.${example}.about`)}
          onPress={() => onPick(example)}
        />
      ))}
    </ListGroup>
  );
}
