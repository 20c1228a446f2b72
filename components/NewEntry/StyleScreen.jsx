import { router } from "expo-router";
import { useState } from "react";
import { useMeQuery } from "../../api/me";
import { useStylesQuery } from "../../api/styles";
import { spacing } from "../../constants/theme";
import { updateDraft, useDraftStore } from "../../stores/draftStore";
import AppText from "../common/AppText";
import Button from "../common/Button";
import QueryFallback from "../common/QueryFallback";
import Screen from "../common/Screen";
import CustomStyleList from "./CustomStyleList";
import MissingDraftScreen from "./MissingDraftScreen";
import StepHeader from "./StepHeader";
import StyleFilter, { ALL_TAB, CUSTOM_TAB } from "./StyleFilter";
import StyleGrid from "./StyleGrid";
import TileGridSkeleton from "./TileGridSkeleton";

const toDraftStyle = ({ id, name }) => ({ id, name, isCustom: false });

export default function StyleScreen() {
  const hasDraft = useDraftStore((state) => state.draft !== null);
  const draftStyle = useDraftStore((state) => state.draft?.style);
  const { data: me } = useMeQuery();
  const query = useStylesQuery();
  const [chosenTab, setChosenTab] = useState(draftStyle?.isCustom ? CUSTOM_TAB : ALL_TAB);

  if (!hasDraft) return <MissingDraftScreen />;

  const isPremium = me?.plan === "premium";
  const tab = chosenTab === CUSTOM_TAB && !isPremium ? ALL_TAB : chosenTab;
  const styles = query.data?.filter((style) => tab === ALL_TAB || style.family === tab) ?? [];
  // The button always names a style of the open tab.
  const builtInStyle = styles.find((style) => style.id === draftStyle?.id) ?? styles[0];
  const customStyle = tab === CUSTOM_TAB && draftStyle?.isCustom ? draftStyle : null;

  function continueToTitle() {
    updateDraft({ style: customStyle ?? toDraftStyle(builtInStyle) });
    router.navigate("/new/title");
  }

  const footer = (builtInStyle || customStyle) && (
    <>
      {builtInStyle && (
        <AppText
          variant="caption"
          color="textMuted"
          align="center"
          numberOfLines={2}
          style={{ marginBottom: spacing.xs }}
        >
          {builtInStyle.description}
        </AppText>
      )}
      <Button label={`Use ${builtInStyle?.name ?? "this style"}`} onPress={continueToTitle} />
    </>
  );

  return (
    <Screen
      isScrollable={false}
      header={<StepHeader title="Pick a style" stepIndex={1} />}
      footer={footer}
    >
      <StyleFilter
        tab={tab}
        styleCount={query.data?.length}
        hasCustomTab={isPremium}
        onChange={setChosenTab}
      />
      {tab === CUSTOM_TAB && <CustomStyleList me={me} selectedId={customStyle?.id} />}
      {tab !== CUSTOM_TAB && !query.data && (
        <QueryFallback query={query} skeleton={<TileGridSkeleton />} />
      )}
      {tab !== CUSTOM_TAB && query.data && (
        <StyleGrid
          key={tab}
          styles={styles}
          selectedId={builtInStyle?.id}
          onSelect={(style) => updateDraft({ style: toDraftStyle(style) })}
        />
      )}
    </Screen>
  );
}
