import CircleX from "lucide-react-native/icons/circle-x";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { styled } from "styled-components/native";
import { spacing } from "../../constants/theme";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { splitCharacters } from "../../utils/text";
import IconButton from "../common/IconButton";
import Screen from "../common/Screen";
import ScrollingState from "../common/ScrollingState";
import StateView from "../common/StateView";
import TextField from "../common/TextField";
import StackHeader from "../Header/StackHeader";
import StyleFilter, { ALL_TAB } from "../NewEntry/StyleFilter";
import SearchResults from "./SearchResults";

const TYPING_DELAY_MS = 150;
/** The server's limit. No title is this long, so cutting the text changes no result. */
const MAX_SEARCH_LENGTH = 100;

export default function SearchScreen() {
  const { control, setValue } = useForm({ defaultValues: { text: "" } });
  const text = useWatch({ control, name: "text" });
  const [familyTab, setFamilyTab] = useState(ALL_TAB);
  const family = familyTab === ALL_TAB ? undefined : familyTab;
  const search = splitCharacters(useDebouncedValue(text, TYPING_DELAY_MS))
    .slice(0, MAX_SEARCH_LENGTH)
    .join("");

  return (
    <Screen isScrollable={false} header={<StackHeader title="Search" />}>
      <Field>
        <TextField
          control={control}
          name="text"
          label="Search titles"
          isLabelHidden
          placeholder="Search titles"
          autoFocus
          autoCorrect={false}
          autoCapitalize="none"
          enterKeyHint="search"
          accessory={
            text !== "" && (
              <IconButton
                icon={CircleX}
                label="Clear search"
                color="textMuted"
                onPress={() => setValue("text", "")}
              />
            )
          }
        />
      </Field>
      <StyleFilter tab={familyTab} onChange={setFamilyTab} />
      {search || family ? (
        <SearchResults search={search} family={family} />
      ) : (
        <ScrollingState>
          <StateView pose="waving" title="Find a day" message="Type a title, or pick a style." />
        </ScrollingState>
      )}
    </Screen>
  );
}

const Field = styled.View`
  padding: ${spacing.xs}px ${spacing.screen}px;
`;
