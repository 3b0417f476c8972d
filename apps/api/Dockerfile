FROM python:3.11-slim AS build
RUN pip install --no-cache-dir "poetry~=2.5.0"
WORKDIR /app
COPY pyproject.toml poetry.lock poetry.toml ./
RUN poetry install --only main --no-root --compile
COPY gunicorn.conf.py ./
COPY migrations migrations
COPY src src
RUN poetry install --only-root && python -m compileall -q src

FROM python:3.11-slim
RUN useradd --uid 10001 crisper
WORKDIR /app
COPY --from=build /app /app
ENV PATH="/app/.venv/bin:$PATH" PYTHONUNBUFFERED=1
USER 10001
EXPOSE 8000
# /health answers 503 while the database is unreachable, on which urlopen raises.
HEALTHCHECK --interval=30s --timeout=10s --start-period=20s \
    CMD ["python", "-c", "from urllib.request import urlopen; urlopen('http://127.0.0.1:8000/health')"]
CMD ["gunicorn", "--bind=0.0.0.0:8000", "--access-logfile=-", "crisper.wsgi:app"]
