import { useCallback } from "react";
import { t } from "../i18n";
import { useConfirm } from "./useConfirm";

/** Gives `async (certificate) => boolean`: shows the certificate and asks whether to trust it. */
export const useTrustCertificate = () => {
  const confirm = useConfirm();
  return useCallback(
    (certificate) =>
      confirm({
        title: t(certificate.changed ? "certificate.changedTitle" : "certificate.title"),
        body: t(certificate.changed ? "certificate.changedBody" : "certificate.body", certificate),
        facts: ["subject", "issuer", "fingerprint"].map((key) => [t(`certificate.${key}`), certificate[key]]),
        confirmLabel: t("certificate.trust"),
        destructive: certificate.changed,
      }),
    [confirm],
  );
};
