import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import Icon from "../common/Icon";
import ListRow from "../common/ListRow";

/** A ListRow that leaves the app. */
export default function ExternalLinkRow(rowProps) {
  return <ListRow role="link" trailing={<Icon source={ArrowUpRight} size={18} />} {...rowProps} />;
}
