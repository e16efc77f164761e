import { AppText, Column } from "../../components";

interface Props {
  first: string;
  second?: string | false | null;
  bold?: boolean;
}

/** A value, and in small print what goes with it, such as a store's address. */
export default function TwoLines({ first, second, bold }: Props) {
  return (
    <Column gap={0}>
      <AppText variant="small" bold={bold} numberOfLines={2}>
        {first}
      </AppText>
      {second ? (
        <AppText variant="caption" muted numberOfLines={2}>
          {second}
        </AppText>
      ) : null}
    </Column>
  );
}
