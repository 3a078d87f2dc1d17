import type { Locale } from '../../core/fields';
import { loadTemplate } from '../../core/templates';
import { CARD_MESSAGES } from './messages';
import { splitName } from './names';
import type { OwnCard } from './schemas';
import { VISITOR_FIELD_NAMES, type VisitorErrors, type VisitorValues } from './visitorForm';

const renderForm = loadTemplate('cardForm');
const renderConfirmation = loadTemplate('cardConfirmation');

// Every input has type="text": the browser's own email check refuses umlauts, and maxlength truncates silently.
const INPUT_ATTRIBUTES = {
  name: { inputMode: 'text', autocomplete: 'name', autocapitalize: 'words', isRequired: true },
  email: { inputMode: 'email', autocomplete: 'email', autocapitalize: 'none', isRequired: false },
  phone: { inputMode: 'tel', autocomplete: 'tel', autocapitalize: 'none', isRequired: false },
  company: { inputMode: 'text', autocomplete: 'organization', autocapitalize: 'words', isRequired: false },
};

export interface FormState {
  values?: VisitorValues;
  errors?: VisitorErrors;
  retryAfterSeconds?: number;
}

export function getCardPath(card: OwnCard): string {
  return `/c/${card.slug}`;
}

/** The only card fields that reach a page. Phone, email and website are in the vCard alone. */
function buildPageContext(card: OwnCard, locale: Locale): object {
  return {
    locale,
    title: card.name,
    subtitle: getSubtitle(card),
    text: CARD_MESSAGES[locale].page(splitName(card.name).givenName),
  };
}

function getSubtitle({ role, company }: OwnCard): string {
  return [role, company].filter(Boolean).join(', ');
}

export function renderFormPage(card: OwnCard, locale: Locale, publicUrl: string, state: FormState = {}): string {
  const { values, errors = {}, retryAfterSeconds } = state;
  const messages = CARD_MESSAGES[locale];
  const { givenName } = splitName(card.name);
  const firstInvalidName = VISITOR_FIELD_NAMES.find((name) => errors[name]);

  return renderForm({
    ...buildPageContext(card, locale),
    formPath: getCardPath(card),
    preview: {
      description: getSubtitle(card) || messages.page(givenName).formHeading,
      url: publicUrl + getCardPath(card),
      imageUrl: `${publicUrl}/assets/preview.png`,
    },
    rateLimitMessage: retryAfterSeconds && messages.rateLimit(givenName, Math.ceil(retryAfterSeconds / 60)),
    fields: VISITOR_FIELD_NAMES.map((name) => ({
      ...INPUT_ATTRIBUTES[name],
      name,
      label: messages.labels[name],
      value: values?.[name],
      error: errors[name] && messages.errors[errors[name]],
      hasFocus: name === firstInvalidName,
    })),
  });
}

/** The page starts the download of `downloadPath` with a meta refresh, which needs no script. */
export function renderConfirmationPage(card: OwnCard, locale: Locale, downloadPath: string): string {
  return renderConfirmation({ ...buildPageContext(card, locale), downloadPath });
}
