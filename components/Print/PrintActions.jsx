import Printer from "lucide-react-native/icons/printer";
import { styled } from "styled-components/native";
import { getErrorMessage } from "../../api/errors";
import { sizes, spacing } from "../../constants/theme";
import { usePrintJob } from "../../hooks/usePrintJob";
import { useIsOffline } from "../../stores/connectivityStore";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Notice from "../common/Notice";
import ProgressBar from "../common/ProgressBar";

function describeError(error) {
  // An image request's error body is a blob, so its status stands in for the code.
  if (error.response?.status === 404) {
    return "One of these cards isn't here any more. Choose your cards again.";
  }
  return getErrorMessage(error, { unknown: "Couldn't make the PDF. Try again." });
}

/** Print and Save as PDF, which give way to the progress while the pages are prepared. */
export default function PrintActions({ pages, paper, fileName }) {
  const job = usePrintJob({ pages, paper, fileName });
  const isOffline = useIsOffline();

  if (job.pageIndex !== null) {
    return (
      <>
        <Progress>
          <AppText variant="label" align="center" aria-live="polite">
            Preparing page {job.pageIndex + 1} of {pages.length}…
          </AppText>
          <ProgressBar label="Preparing pages" progress={(job.pageIndex + 0.5) / pages.length} />
        </Progress>
        <Button variant="text" label="Cancel" onPress={job.cancel} />
      </>
    );
  }

  const isDisabled = isOffline || job.isPending;
  return (
    <>
      {job.error && (
        <Notice
          tone="error"
          message={describeError(job.error)}
          style={{ marginBottom: spacing.xs }}
        />
      )}
      <Button icon={Printer} label="Print" isDisabled={isDisabled} onPress={job.print} />
      <Button variant="text" label="Save as PDF" isDisabled={isDisabled} onPress={job.savePdf} />
    </>
  );
}

const Progress = styled.View`
  justify-content: center;
  gap: ${spacing.sm}px;
  min-height: ${sizes.button}px;
`;
