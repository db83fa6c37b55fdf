# The web version, served by Caddy. The build context is the repository's root.
FROM node:20-slim AS build
WORKDIR /repository
COPY package.json package-lock.json .npmrc ./
COPY apps/mobile/package.json apps/mobile/
COPY patches patches
RUN npm ci
COPY apps/mobile apps/mobile
ARG EXPO_PUBLIC_PRIVACY_POLICY_URL
RUN EXPO_NO_TELEMETRY=1 npm run build:web

FROM caddy:2-alpine
COPY infra/Caddyfile /etc/caddy/Caddyfile
COPY --from=build /repository/apps/mobile/dist /srv
ENV WEB_ROOT=/srv
