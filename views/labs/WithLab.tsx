import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Button } from "../../components/Button";
import { Loading } from "../../components/Loading";
import { ReadFailed } from "../../components/ReadFailed";
import { StateMessage } from "../../components/StateMessage";
import type { Lab } from "../../contract/labs";
import { useLab } from "../../hooks/useLabs";
import { useLabsQuery } from "../../utils/store/labs";
import { NeedsAccount } from "./NeedsAccount";

export const BACK_TO_LABS = StackActions.popTo("Tabs", { screen: "Labs" });

interface Props {
  id: string;
  children: (lab: Lab) => ReactNode;
}

/** Shows a lab for as long as the user is in it. */
export function WithLab({ id, children }: Props): ReactNode {
  const navigation = useNavigation();
  const { error, refetch, isFetching } = useLabsQuery();
  const lab = useLab(id);

  function content(): ReactNode {
    if (lab) return children(lab);
    if (error) return <ReadFailed error={error} onRetry={refetch} />;
    if (lab === undefined || isFetching) return <Loading />;
    return (
      <StateMessage
        icon="exit-outline"
        title="You are no longer in this lab"
        message="You left or were removed, or the lab was deleted. Your own images are still in your archive."
      >
        <Button label="Back to labs" onPress={() => navigation.dispatch(BACK_TO_LABS)} />
      </StateMessage>
    );
  }
  return <NeedsAccount>{content()}</NeedsAccount>;
}
