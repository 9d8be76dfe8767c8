/** `label` names the phrase in lists; `text` is spoken. */
export const PHRASE_TEXTS = [
  { id: 'hello', label: 'Hello', text: "Hello! It's me, but now in three dimensions." },
  { id: 'birthday', label: 'Happy birthday', text: 'Happy birthday! Save me a big piece of cake.' },
  { id: 'morning', label: 'Good morning', text: 'Good morning! Is it time for coffee yet?' },
  { id: 'night', label: 'Good night', text: 'Good night, sleep well. See you tomorrow.' },
  { id: 'thanks', label: 'Thank you', text: 'Thank you so much. You are the best.' },
  { id: 'sorry', label: 'I am sorry', text: 'I am so sorry. Please forgive this face.' },
  { id: 'love', label: 'I love you', text: 'I love you. Even more than pizza.' },
  { id: 'miss', label: 'I miss you', text: 'I miss your face. So here is mine.' },
  { id: 'congratulations', label: 'Well done', text: 'Congratulations! I am so proud of you.' },
  { id: 'luck', label: 'Good luck', text: 'Good luck today. You will be amazing.' },
  { id: 'recovery', label: 'Get well soon', text: 'Get well soon. Life is boring without you.' },
  { id: 'late', label: 'Running late', text: "I'm running late, so I sent my head first." },
  { id: 'call', label: 'Call me', text: 'Call me back. I have very big news.' },
  {
    id: 'joke',
    label: 'A bad joke',
    text: "I'd come to the party, but I have no body to go with.",
  },
] as const;
