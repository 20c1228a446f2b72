import { styled } from "styled-components/native";
import { spacing } from "../../constants/theme";
import OfflineBanner from "../common/OfflineBanner";

/** The offline banner above a list, which has no padding of its own. */
const ScreenBanner = styled(OfflineBanner)`
  margin: 0 ${spacing.screen}px ${spacing.sm}px;
`;

export default ScreenBanner;
