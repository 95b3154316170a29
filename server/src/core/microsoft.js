const HOSTS = /(^|\.)(outlook\.(com|cn)|office365\.(com|us)|office\.com|hotmail\.com|live\.com|microsoft)$/i;

// Outlook.com: "NO Basic authentication is disabled." Microsoft 365: "550 5.7.30 Basic authentication is not
// supported for Client Submission." and "535 5.7.139 … SmtpClientAuthentication is disabled for the Tenant."
// "LOGIN failed." is not here, since a company's own Exchange says that for a wrong password.
const REPLIES = /basic authentication is (disabled|not supported)|SmtpClientAuthentication is disabled/i;

export const isMicrosoftHost = (host) => HOSTS.test(host);

/** Whether this is Outlook.com or Microsoft 365, known by the server's name or by its reply to a login. */
export const refusesPasswords = ({ host = "", reply = "" }) => isMicrosoftHost(host) || REPLIES.test(reply);
