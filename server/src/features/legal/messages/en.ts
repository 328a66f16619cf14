import { createPeriodFormatter } from '../format-periods';
import type { LegalDocument } from '../legal-document';

const formatPeriod = createPeriodFormatter('en');

export const privacyEn: LegalDocument = {
  title: 'Privacy policy',
  summary: 'What our server keeps about you, for how long, and who else receives it.',
  sections: [
    {
      title: 'On your phone',
      paragraphs: [
        'The map, guides, trusted contacts and chat history are stored on your phone. The app has no advertising and no analytics of ours.',
        'Your position reaches our server only with a check-in, a shared live location or a question to Guardian. The app does not read it in the background. A place that you add is stored with its position.',
      ],
    },
    {
      title: 'Check-ins and live location',
      paragraphs: [
        'A check-in sends us your name, note, nationality, latest position and battery level, and your contacts’ names, numbers and languages. Each position replaces the one before: we keep no trail. Before a check-in starts, the app sends your contacts’ numbers to learn who has stopped our messages.',
      ],
      entries: [
        { term: 'You press “I’m safe” in time', description: 'All of this is erased at once.' },
        {
          term: 'You press “I’m safe” after the alert',
          description: `The note, nationality, position and battery level are erased at once. Names and numbers stay for ${formatPeriod('allClear')}, or for as long as we retry the all-clear: about ${formatPeriod('retry')} at most.`,
        },
        {
          term: 'You do not answer',
          description: `Everything stays for ${formatPeriod('alert')} after the alert.`,
        },
        {
          term: 'You enter the duress PIN',
          description: `Everything stays for ${formatPeriod('alert')}, even if the account is deleted, so that nobody can force you to withdraw the alert.`,
        },
        {
          term: 'You share your live location',
          description: `Your name, position and battery level are erased when sharing ends. It lasts ${formatPeriod('share')} at most.`,
        },
        {
          term: 'What remains afterwards',
          description: `Times and status, with no name or position: ${formatPeriod('alert')} for a check-in, ${formatPeriod('endedShare')} for a shared location.`,
        },
      ],
    },
    {
      title: 'Other data that we keep',
      entries: [
        {
          term: 'Guardian',
          description: `We do not store questions or replies. A hash of each free question stays for ${formatPeriod('questionHash')}, so that a retry is not counted twice. A reply that you report stays for ${formatPeriod('replyReport')}.`,
        },
        {
          term: 'Account',
          description: `Your e-mail address or phone number, your reports of reviews, the authors you block and any ban on writing reviews: until you delete the account. A sign-in code, as a hash: ${formatPeriod('code')}.`,
        },
        { term: 'PIN', description: 'As a hash, until you remove it or delete the account.' },
        {
          term: 'Places, reviews and photos',
          description:
            'Until you delete them or the account. We remove the position and other metadata from photos. The identifier and dates of a deleted entry stay until you delete the account.',
        },
        {
          term: 'Purchases',
          description:
            'The store’s transaction number, the product, dates and status, with no time limit, so that you can restore them. We never see your card.',
        },
        {
          term: 'This installation',
          description: 'A random identifier and the count of free questions, with no time limit.',
        },
        {
          term: 'Protection against abuse',
          description: `Hashes of IP addresses, phone numbers and e-mail addresses: up to ${formatPeriod('limit')}. Our server’s logs hold no names, numbers or positions.`,
        },
        {
          term: 'A contact who stops our messages',
          description: 'A hash of the number, until they allow messages again.',
        },
      ],
    },
    {
      title: 'Who else receives data',
      entries: [
        {
          term: 'Your trusted contacts',
          description:
            'After an alert: your name, last position, note, battery level and embassy. With a live location: your name, position and battery level. Anyone who has the link can open its page.',
        },
        {
          term: 'SMS and e-mail providers',
          description:
            'Twilio receives the number and text of each SMS that we send, including your name and position in an alert. Our mail provider receives your address and code.',
        },
        {
          term: 'An AI service',
          description:
            'Only after you agree: your question, recent messages and position, and your nationality when the answer needs your embassy. Another company may run it.',
        },
        {
          term: 'Apple or Google',
          description:
            'They take the payment, and we check it with them. When the app shows Google’s map, or someone opens a map link, Google receives that device’s IP address and the area shown.',
        },
        {
          term: 'Other Premium users',
          description:
            'Your reviews and their photos, with the month and without your name. Other users never see your own places.',
        },
      ],
    },
    {
      title: 'Deleting your data',
      paragraphs: [
        'In the app, open Profile and delete your data there. It works without signing in. If you have signed in, you can also use the link below.',
        'Purchases, the installation’s identifier and counters, and contacts’ requests to stop messages remain, no longer linked to your account. A duress alert remains as described above.',
        'A backup can hold erased data until that backup is deleted. The providers named above keep data under their own policies.',
      ],
    },
  ],
};

export const termsEn: LegalDocument = {
  title: 'Terms of use',
  summary: 'What the app can and cannot do for you, how Premium works, and the rules for reviews.',
  sections: [
    {
      title: 'In danger, call 112',
      paragraphs: [
        'This app is not an emergency service. Nobody on our side watches your check-in, and we send no one to help.',
        'A missed check-in sends an SMS to your trusted contacts. An SMS can be late or fail to arrive. Add only people who have agreed to receive your alerts.',
      ],
    },
    {
      title: 'Information can be wrong',
      paragraphs: [
        'Safety scores are estimates made by an AI model, not a promise that a place is safe. Prices, opening hours, routes and phone numbers can be out of date.',
        'Guardian is an AI and can make mistakes. It does not replace a doctor or a lawyer.',
      ],
    },
    {
      title: 'Premium',
      paragraphs: [
        'The safety map, SOS, check-ins, emergency numbers and guides are free.',
        'A pass is paid once and does not renew. The monthly plan renews until you cancel it in the App Store or Google Play. Deleting the app or your account does not cancel it. Ask the store for a refund.',
      ],
    },
    {
      title: 'Rules for reviews and photos',
      paragraphs: [
        'Write about your own visit, and post only photos that you took. By posting a review, you let us show it and its photos to Premium users.',
      ],
      entries: [
        { term: 'No abuse', description: 'No threats, harassment, hate, or sexual or violent content.' },
        {
          term: 'No private information',
          description: 'Nothing that identifies or locates a private person.',
        },
        { term: 'Nothing false', description: 'No invented experiences and no paid reviews.' },
        { term: 'No spam', description: 'No advertising, links or e-mail addresses.' },
      ],
    },
    {
      title: 'If a review breaks the rules',
      paragraphs: [
        'Report it or block its author in the app, and it is hidden from you at once. We may remove any review that breaks these rules. We may also remove its author’s other reviews and ban new ones.',
      ],
    },
  ],
};
