import type { ReactNode } from "react";
import { XStack, YStack } from "tamagui";
import { Chip } from "../../../components/Chip";
import { Icon, type IconName } from "../../../components/Icon";
import { Text } from "../../../components/Text";
import { Touchable, type TouchableProps } from "../../../components/Touchable";
import { useObservable } from "../../../hooks/useObservable";
import type { Observable } from "../../../utils/device/observable";
import type { Lens } from "../camera/types";
import { gridShown, guideShown, timerSeconds } from "./preferences";

const TIMER_STEPS = [0, 3, 10];

interface Props {
  lenses: Lens[];
  /** Changing lens would end a shot that is being taken. */
  lensFixed: boolean;
  onChooseLens(): void;
}

export function TopBar({ lenses, lensFixed, onChooseLens }: Props): ReactNode {
  const seconds = useObservable(timerSeconds);
  const next = TIMER_STEPS[(TIMER_STEPS.indexOf(seconds) + 1) % TIMER_STEPS.length];
  const lens = lenses.find(({ inUse }) => inUse)?.name ?? "Choose";
  return (
    <XStack paddingHorizontal="$3" paddingVertical="$1" gap="$1" alignItems="center">
      <YStack flex={1} alignItems="flex-start">
        {lenses.length > 1 && (
          <Chip
            label={lens}
            aria-label={`Lens: ${lens}`}
            icon="aperture-outline"
            endIcon="chevron-down"
            disabled={lensFixed}
            onPress={onChooseLens}
          />
        )}
      </YStack>
      <Tool
        icon="timer-outline"
        aria-label={`Self-timer: ${seconds ? `${seconds} s` : "off"}`}
        text={seconds ? `${seconds} s` : undefined}
        on={seconds > 0}
        onPress={() => timerSeconds.set(next)}
      />
      <Toggle icon="grid-outline" label="Grid" preference={gridShown} />
      <Toggle icon="ellipse-outline" label="Circular guide" preference={guideShown} />
    </XStack>
  );
}

function Toggle(props: {
  icon: IconName;
  label: string;
  preference: Observable<boolean>;
}): ReactNode {
  const { icon, label, preference } = props;
  const on = useObservable(preference);
  return (
    <Tool
      role="switch"
      aria-label={label}
      aria-checked={on}
      icon={icon}
      on={on}
      onPress={() => preference.set(!on)}
    />
  );
}

interface ToolProps extends TouchableProps {
  icon: IconName;
  text?: string;
  on: boolean;
}

function Tool({ icon, text, on, ...touch }: ToolProps): ReactNode {
  return (
    <Touchable {...touch} style={{ alignItems: "center" }}>
      <XStack
        minHeight={36}
        paddingHorizontal="$2"
        gap="$1"
        alignItems="center"
        borderRadius="$pill"
        backgroundColor={on ? "$peachFill" : "$greyFill"}
      >
        <Icon name={icon} color={on ? "peachText" : "text"} />
        {text && (
          <Text kind="label" color="$peachText" paddingRight="$1">
            {text}
          </Text>
        )}
      </XStack>
    </Touchable>
  );
}
