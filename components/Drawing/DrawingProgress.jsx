import { Image } from "expo-image";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { styled } from "styled-components/native";
import { CARD, CARD_ASPECT_RATIO } from "../../constants/card";
import { STAGE_DISPLAYS } from "../../constants/drawingMessages";
import { spacing } from "../../constants/theme";
import { useDraftStore } from "../../stores/draftStore";
import Card from "../Card/Card";
import AppText from "../common/AppText";
import OfflineBanner from "../common/OfflineBanner";
import ProgressBar from "../common/ProgressBar";
import Mascot from "../Mascot/Mascot";
import ProgressCurtain from "./ProgressCurtain";

const FINISHED_DISPLAY = { label: "Here it is!", progress: 1 };
const CARD_HEIGHT_RATIO = 0.46;
const MASCOT_WIDTH_RATIO = 0.5;
// The curtain lags behind the bar, so that the finished drawing has something left to reveal.
const UNFINISHED_CURTAIN_RATIO = 0.8;

/** The card of `entry` filling in as its job advances, until the drawing covers the photo. */
export default function DrawingProgress({ entry }) {
  const { height } = useWindowDimensions();
  const uploadedPhoto = useDraftStore((state) => state.uploadedPhoto);
  const isFinished = entry.status === "ready";
  const { label, progress } = isFinished ? FINISHED_DISPLAY : STAGE_DISPLAYS[entry.stage];
  const width = height * CARD_HEIGHT_RATIO * CARD_ASPECT_RATIO;

  return (
    <Container>
      <OfflineBanner message="The drawing goes on without you." style={{ alignSelf: "stretch" }} />
      <View>
        <Card card={entry} width={width} isFullSize style={{ transform: [{ rotate: "-2deg" }] }}>
          {!isFinished && uploadedPhoto?.entryId === entry.id && (
            <Image
              source={{ uri: uploadedPhoto.sourceUri }}
              blurRadius={2}
              alt=""
              accessibilityLabel=""
              style={[StyleSheet.absoluteFill, { opacity: 0.7 }]}
            />
          )}
          <ProgressCurtain
            progress={isFinished ? 1 : progress * UNFINISHED_CURTAIN_RATIO}
            height={(width * CARD.drawingHeight) / CARD.width}
          />
        </Card>
        <Mascot
          pose={isFinished ? "waving" : "drawing"}
          size={width * MASCOT_WIDTH_RATIO}
          style={{ position: "absolute", right: -width * 0.25, bottom: width * 0.27 }}
        />
      </View>
      <Status>
        <AppText variant="script" align="center" aria-live="polite">
          {label}
        </AppText>
        <ProgressBar label="Drawing" progress={progress} />
      </Status>
      <AppText color="textMuted" align="center">
        You can leave this screen.{"\n"}The drawing will be in your diary.
      </AppText>
    </Container>
  );
}

const Container = styled.View`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  gap: ${spacing.xl}px;
`;

const Status = styled.View`
  gap: ${spacing.lg}px;
  width: 260px;
`;
