// The settings that index.js imports from '@env'. Babel and Metro read them here.
const { existsSync, readFileSync } = require('node:fs');
const { join } = require('node:path');
const { parseEnv } = require('node:util');
const { version } = require('./package.json');

const envFile = join(__dirname, '.env');
const fromFile = existsSync(envFile)
  ? parseEnv(readFileSync(envFile, 'utf8'))
  : {};

const read = name => (process.env[name] ?? fromFile[name] ?? '').trim();

const releaseSettings = {
  SERVER_URL: read('SERVER_URL').replace(/\/+$/, ''),
  TERMS_URL: read('TERMS_URL'),
  PRIVACY_URL: read('PRIVACY_URL'),
  SUBSCRIPTION_PRODUCT_ID: read('SUBSCRIPTION_PRODUCT_ID'),
  APP_VERSION: version,
};

function problemWith([name, value]) {
  if (!value) {
    return `${name} is not set.`;
  }
  // A release refuses cleartext.
  if (name.endsWith('_URL') && !value.startsWith('https://')) {
    return `${name} must start with https://.`;
  }
  return null;
}

function checkReleaseSettings() {
  const problems = Object.entries(releaseSettings)
    .map(problemWith)
    .filter(Boolean);
  if (problems.length > 0) {
    throw new Error(
      `${problems.join(' ')} A release takes its settings from .env or the environment; see .env.example.`,
    );
  }
}

module.exports = { releaseSettings, checkReleaseSettings };
