import { useState, type ReactNode } from "react";
import { XStack } from "tamagui";
import { Chip } from "../../components/Chip";
import { Icon } from "../../components/Icon";
import { Touchable } from "../../components/Touchable";

interface Props {
  name: string;
  /** What the filter is set to, if anything. */
  value: string | undefined;
  onClear: () => void;
  /** The sheet that sets it. */
  children: (close: () => void) => ReactNode;
}

export function FilterChip({ name, value, onClear, children }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  const set = value !== undefined;
  const label = `Filter by ${name.toLowerCase()}`;
  return (
    <XStack maxWidth={260} alignItems="center">
      {set && (
        <XStack
          position="absolute"
          left={0}
          right={0}
          top={5}
          bottom={5}
          borderRadius="$pill"
          backgroundColor="$peachFill"
        />
      )}
      <XStack flexShrink={1} marginRight={set ? -12 : 0}>
        <Chip
          label={value ?? name}
          aria-label={set ? `${label}: ${value}` : label}
          tone={set ? "peach" : "grey"}
          endIcon={set ? undefined : "chevron-down"}
          onPress={() => setOpen(true)}
        />
      </XStack>
      {set && (
        <Touchable
          aria-label={`Remove the ${name.toLowerCase()} filter`}
          onPress={onClear}
          style={{ alignItems: "center" }}
        >
          <Icon name="close-circle" size={18} color="peachText" />
        </Touchable>
      )}
      {open && children(() => setOpen(false))}
    </XStack>
  );
}
