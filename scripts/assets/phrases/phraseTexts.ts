/** `label` names the phrase in lists; `text` is spoken; `mood` is the default. */
export const PHRASE_TEXTS = [
  {
    id: 'hello',
    mood: 'happiness',
    label: 'Hello',
    text: "Hello! It's me, but now in three dimensions.",
  },
  {
    id: 'birthday',
    mood: 'happiness',
    label: 'Happy birthday',
    text: 'Happy birthday! Save me a big piece of cake.',
  },
  {
    id: 'morning',
    mood: 'happiness',
    label: 'Good morning',
    text: 'Good morning! Is it time for coffee yet?',
  },
  {
    id: 'night',
    mood: null,
    label: 'Good night',
    text: 'Good night, sleep well. See you tomorrow.',
  },
  {
    id: 'thanks',
    mood: 'happiness',
    label: 'Thank you',
    text: 'Thank you so much. You are the best.',
  },
  {
    id: 'sorry',
    mood: 'sadness',
    label: 'I am sorry',
    text: 'I am so sorry. Please forgive this face.',
  },
  { id: 'love', mood: 'happiness', label: 'I love you', text: 'I love you. Even more than pizza.' },
  { id: 'miss', mood: 'sadness', label: 'I miss you', text: 'I miss your face. So here is mine.' },
  {
    id: 'congratulations',
    mood: 'happiness',
    label: 'Well done',
    text: 'Congratulations! I am so proud of you.',
  },
  {
    id: 'luck',
    mood: 'happiness',
    label: 'Good luck',
    text: 'Good luck today. You will be amazing.',
  },
  {
    id: 'recovery',
    mood: 'sadness',
    label: 'Get well soon',
    text: 'Get well soon. Life is boring without you.',
  },
  {
    id: 'late',
    mood: 'fear',
    label: 'Running late',
    text: "I'm running late, so I sent my head first.",
  },
  { id: 'call', mood: 'surprise', label: 'Call me', text: 'Call me back. I have very big news.' },
  {
    id: 'joke',
    mood: 'happiness',
    label: 'A bad joke',
    text: "I'd come to the party, but I have no body to go with.",
  },
  {
    id: 'dramatic',
    mood: 'anger',
    label: 'I know what you did',
    text: 'I know what you did. You ate the last cookie.',
  },
  { id: 'deal', mood: null, label: 'Deal with it', text: 'I was right all along. Deal with it.' },
] as const;
