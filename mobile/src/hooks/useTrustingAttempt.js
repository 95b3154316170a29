import { useFormContext } from "react-hook-form";
import { useTrustCertificate } from "./useTrustCertificate";

/**
 * Gives a function that runs `attempt(trustedCertificates)`, and runs it again each time that the user
 * trusts the certificate it failed on. The surrounding form keeps what was trusted.
 */
export const useTrustingAttempt = () => {
  const { getValues, setValue } = useFormContext();
  const askToTrust = useTrustCertificate();

  const run = async (attempt) => {
    const trusted = getValues("trustedCertificates");
    try {
      return await attempt(trusted);
    } catch (error) {
      if (!error.certificate || !(await askToTrust(error.certificate))) throw error;
      const { host, port, fingerprint } = error.certificate;
      const others = trusted.filter((pin) => pin.host !== host || pin.port !== port);
      setValue("trustedCertificates", [...others, { host, port, fingerprint }]);
      return run(attempt);
    }
  };
  return run;
};
