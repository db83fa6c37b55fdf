/** The paths that e-mails link to. Android cannot claim a whole host and exclude `/api`. */
const PATH_PREFIXES = [
  "/confirm",
  "/forgot-password",
  "/messages",
  "/plan",
  "/reset-password",
  "/sign-up",
  "/task",
  "/team",
];

/** Makes links to the host of EXPO_PUBLIC_API_URL, which also serves the web version, open the app. */
module.exports = function withAppLinks(config) {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!URL.canParse(apiUrl)) {
    return config;
  }
  const { hostname } = new URL(apiUrl);

  config.ios.associatedDomains = [`applinks:${hostname}`];
  config.android.intentFilters = [
    {
      action: "VIEW",
      autoVerify: true,
      category: ["BROWSABLE", "DEFAULT"],
      data: [
        { scheme: "https", host: hostname, path: "/" },
        ...PATH_PREFIXES.map((pathPrefix) => ({ scheme: "https", host: hostname, pathPrefix })),
      ],
    },
  ];
  return config;
};
