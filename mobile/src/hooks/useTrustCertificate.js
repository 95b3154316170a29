import { useCallback } from "react";
import { t } from "../i18n";
import { useConfirm } from "./useConfirm";

const FOUR_BYTES = /(..:?){1,4}/g;

/** Gives `async (certificate) => boolean`: shows the certificate and asks whether to trust it. */
export const useTrustCertificate = () => {
  const confirm = useConfirm();
  return useCallback(
    (certificate) =>
      confirm({
        title: t(certificate.changed ? "certificate.changedTitle" : "certificate.title"),
        body: t(certificate.changed ? "certificate.changedBody" : "certificate.body", certificate),
        facts: [
          [t("certificate.subject"), certificate.subject],
          [t("certificate.issuer"), certificate.issuer],
          [t("certificate.fingerprint"), ...certificate.fingerprint.match(FOUR_BYTES)],
        ],
        confirmLabel: t("certificate.trust"),
        destructive: certificate.changed,
      }),
    [confirm],
  );
};
