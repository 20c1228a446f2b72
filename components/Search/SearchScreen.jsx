import CircleX from "lucide-react-native/icons/circle-x";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { ScrollView } from "react-native";
import { styled } from "styled-components/native";
import { STYLE_FAMILIES } from "../../constants/styles";
import { spacing } from "../../constants/theme";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { splitCharacters } from "../../utils/text";
import Chip from "../common/Chip";
import IconButton from "../common/IconButton";
import Screen from "../common/Screen";
import ScrollingState from "../Diary/ScrollingState";
import StateView from "../common/StateView";
import TextField from "../common/TextField";
import StackHeader from "../Header/StackHeader";
import SearchResults from "./SearchResults";

const TYPING_DELAY_MS = 150;
/** The server's limit. No title is this long, so cutting the text changes no result. */
const MAX_SEARCH_LENGTH = 100;
const FAMILY_OPTIONS = [{ id: undefined, label: "All styles" }, ...STYLE_FAMILIES];
const CHIP_ROW_STYLE = { gap: spacing.sm, paddingHorizontal: spacing.screen };

export default function SearchScreen() {
  const { control, setValue } = useForm({ defaultValues: { text: "" } });
  const text = useWatch({ control, name: "text" });
  const [family, setFamily] = useState(undefined);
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
      <Families role="radiogroup" aria-label="Style family">
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={CHIP_ROW_STYLE}
        >
          {FAMILY_OPTIONS.map(({ id, label }) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              isSelected={id === family}
              onPress={() => setFamily(id)}
            />
          ))}
        </ScrollView>
      </Families>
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
  padding: ${spacing.xs}px ${spacing.screen}px 0;
`;

const Families = styled.View`
  padding: ${spacing.md}px 0 ${spacing.sm}px;
`;
