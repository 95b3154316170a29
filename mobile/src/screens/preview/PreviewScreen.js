import { Download, FileQuestionMark, Share2 } from "lucide-react-native";
import { useCallback, useState } from "react";
import { LIMITS } from "../../../../common/limits";
import EmptyState from "../../components/EmptyState";
import LoadState from "../../components/LoadState";
import IconAction from "../../components/IconAction";
import DownloadProgress from "../../components/preview/DownloadProgress";
import TextFile from "../../components/preview/TextFile";
import ZoomImage from "../../components/preview/ZoomImage";
import Screen from "../../components/Screen";
import ScreenHeader from "../../components/ScreenHeader";
import { useNotice } from "../../hooks/useNotice";
import { useOpenLink } from "../../hooks/useOpenLink";
import { t } from "../../i18n";
import PdfView from "../../platform/PdfView";
import { shareFile } from "../../platform/sharing";
import { describeError } from "../../sync/errors";
import { fileKind } from "../../utils/fileKind";
import { formatSize } from "../../utils/formatSize";
import { useDownload } from "./hooks/useDownload";

const VIEWERS = { image: ZoomImage, pdf: PdfView, text: TextFile };

const PreviewScreen = ({ route }) => {
  const { attachment } = route.params;
  const { status, progress, uri, error, start } = useDownload(attachment);
  const notify = useNotice();
  const openLink = useOpenLink();
  const [isUnreadable, setIsUnreadable] = useState(false);
  const giveUp = useCallback(() => setIsUnreadable(true), []);

  const Viewer = status === "ready" && !isUnreadable && VIEWERS[fileKind(attachment)];
  const size = formatSize(attachment.sizeBytes);
  const share = () => shareFile(uri, attachment).catch((failure) => notify(describeError(failure).message));

  return (
    <Screen>
      <ScreenHeader
        title={attachment.fileName}
        subtitle={size}
        right={Viewer && <IconAction icon={Share2} label={t("preview.share")} onPress={share} />}
      />
      {status === "asking" && (
        <EmptyState
          icon={Download}
          title={t("preview.askTitle")}
          hint={t("preview.askHint", { size, limit: formatSize(LIMITS.downloadWithoutAskingBytes) })}
          action={{ label: t("preview.download"), onPress: start }}
        />
      )}
      {status === "loading" && <DownloadProgress progress={progress} />}
      {status === "failed" && <LoadState error={error} onRetry={start} />}
      {Viewer && <Viewer uri={uri} label={attachment.fileName} onLink={openLink} onError={giveUp} />}
      {status === "ready" && !Viewer && (
        <EmptyState
          icon={FileQuestionMark}
          title={t("preview.unavailable")}
          hint={t("preview.unavailableHint")}
          action={{ label: t("preview.share"), onPress: share }}
        />
      )}
    </Screen>
  );
};

export default PreviewScreen;
