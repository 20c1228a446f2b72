import { router } from "expo-router";
import Ticket from "lucide-react-native/icons/ticket";
import { useState } from "react";
import { styled } from "styled-components/native";
import { useCreateAlbumMutation } from "../../api/albums";
import { spacing } from "../../constants/theme";
import { useHasAccount } from "../../hooks/useHasAccount";
import AppText from "../common/AppText";
import Button from "../common/Button";
import FloatingAddButton from "../common/FloatingAddButton";
import Screen from "../common/Screen";
import ScrollingState from "../common/ScrollingState";
import StateView from "../common/StateView";
import EnterCodeSheet from "../Invites/EnterCodeSheet";
import AccountPrompt from "./AccountPrompt";
import AlbumList from "./AlbumList";
import AlbumNameSheet from "./AlbumNameSheet";
import ScreenBanner from "./ScreenBanner";

export default function AlbumsScreen() {
  const hasAccount = useHasAccount();
  const creation = useCreateAlbumMutation();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  async function createAlbum(values) {
    const album = await creation.mutateAsync(values);
    closeSheet();
    router.push(`/albums/${album.id}`);
  }

  return (
    <Screen isTab isScrollable={false}>
      <TitleRow>
        <AppText variant="scriptLarge" role="heading">
          Albums
        </AppText>
        <Button
          label="Enter a code"
          icon={Ticket}
          variant="secondary"
          isCompact
          onPress={() => setOpenSheet("code")}
        />
      </TitleRow>
      <ScreenBanner message="Invites and comments are back when you are." />
      {hasAccount ? (
        <>
          <AlbumList />
          <FloatingAddButton label="New album" onPress={() => setOpenSheet("name")} />
        </>
      ) : (
        <ScrollingState>
          <StateView
            pose="waving"
            title="Make an album to collect your cards."
            message="Albums come with a free account, and stay private until you invite someone."
          >
            <AccountPrompt />
          </StateView>
        </ScrollingState>
      )}
      <AlbumNameSheet
        isVisible={openSheet === "name"}
        onSubmit={createAlbum}
        onClose={closeSheet}
      />
      <EnterCodeSheet isVisible={openSheet === "code"} onClose={closeSheet} />
    </Screen>
  );
}

const TitleRow = styled.View`
  flex-flow: row wrap;
  align-items: center;
  justify-content: space-between;
  padding: ${spacing.md}px ${spacing.screen}px;
`;
