# The API and its migrations. The build context is the repository's root.
FROM python:3.11-slim AS build
RUN pip install --no-cache-dir poetry==2.5.4
WORKDIR /app
COPY apps/api/pyproject.toml apps/api/poetry.lock apps/api/poetry.toml ./
RUN poetry install --only main --no-root --compile --no-interaction
COPY apps/api/alembic.ini ./
COPY apps/api/migrations migrations
COPY apps/api/src src
RUN poetry install --only-root --no-interaction && python -m compileall -q src

FROM python:3.11-slim
RUN useradd --uid 10001 daybranch && install -d -o daybranch /var/lib/daybranch/files
WORKDIR /app
COPY --from=build /app ./
ENV PATH=/app/.venv/bin:$PATH
USER daybranch
EXPOSE 8000
CMD ["uvicorn", "daybranch.main:create_app", "--factory", "--host=0.0.0.0", "--ws-max-size=4096"]
