name: daybranch

x-api: &api
  build:
    context: .
    dockerfile: apps/api/Dockerfile
  env_file: .env

services:
  postgres:
    image: postgres:17
    # The details of an error can quote a row.
    command: [postgres, -c, log_error_verbosity=terse]
    restart: unless-stopped
    environment:
      POSTGRES_USER: daybranch
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set it in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      # Over TCP, because the temporary server of the first start answers on the Unix socket.
      test: [CMD, pg_isready, --host=127.0.0.1, --username=daybranch]
      interval: 5s
      retries: 12

  migrate:
    <<: *api
    command: [alembic, upgrade, head]
    depends_on:
      postgres:
        condition: service_healthy

  api:
    <<: *api
    restart: unless-stopped
    environment:
      # Safe while the port is not published: only Caddy connects, and it replaces the header.
      FORWARDED_ALLOW_IPS: "*"
    volumes:
      - files:/var/lib/daybranch/files
    healthcheck:
      test: python -c "import urllib.request; urllib.request.urlopen('http://127.0.0.1:8000/health')"
      interval: 30s
    depends_on:
      migrate:
        condition: service_completed_successfully

  web:
    build:
      context: .
      dockerfile: apps/mobile/Dockerfile
      args:
        EXPO_PUBLIC_PRIVACY_POLICY_URL: ${EXPO_PUBLIC_PRIVACY_POLICY_URL:-}
    restart: unless-stopped
    environment:
      PUBLIC_URL: ${PUBLIC_URL:?Set it in .env}
      API_UPSTREAMS: api:8000
      CADDY_GLOBAL_OPTIONS: ${CADDY_GLOBAL_OPTIONS:-}
      IOS_APP_ID: ${IOS_APP_ID:-}
      ANDROID_PACKAGE: ${ANDROID_PACKAGE:-}
      ANDROID_CERTIFICATE_SHA256: ${ANDROID_CERTIFICATE_SHA256:-}
    ports:
      - "80:80"
      - "443:443"
      - "443:443/udp"
    volumes:
      - certificates:/data
    depends_on:
      - api

volumes:
  database:
  files:
  certificates:
