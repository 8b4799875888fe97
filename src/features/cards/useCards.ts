import { useMemo, useState } from 'react';
import { usePremium } from '../../data/premium/usePremium';
import { usePlanWeather, useWeatherRefresh } from '../../data/weather/usePlanWeather';
import { type CardLayout, type CardLook, cardPages } from '../../domain/cards/cardPages';
import type { Plan } from '../../domain/model';
import type { CardSubject } from './cardContent';

export interface CardChoices {
  isWholePlan: boolean;
  layout: CardLayout;
  showsDates: boolean;
  showsDestination: boolean;
  /** Which of the plan's looks is the one look. */
  look: number;
  page: number;
}

interface Cards {
  choices: CardChoices;
  choose(change: Partial<CardChoices>): void;
  subject: CardSubject;
  pages: CardLook[][];
}

/** The user's choices, and the cards that follow from them. Opened for a slot, it starts on that slot's look. */
export function useCards(plan: Plan, dressed: readonly CardLook[], slotId: string | undefined): Cards {
  const [choices, setChoices] = useState((): CardChoices => {
    const look = dressed.findIndex(each => each.slot.id === slotId);
    return {
      isWholePlan: look < 0,
      layout: 'tag',
      showsDates: true,
      showsDestination: true,
      look: Math.max(look, 0),
      page: 0,
    };
  });
  const { isWholePlan, layout, showsDates, showsDestination, look } = choices;
  const planWeather = usePlanWeather(plan);
  useWeatherRefresh(planWeather);
  const weather = planWeather.byDate;
  const hasMark = !usePremium();

  const looks = useMemo(
    () => (isWholePlan ? dressed : dressed.slice(Math.min(look, dressed.length - 1)).slice(0, 1)),
    [dressed, isWholePlan, look],
  );
  return {
    choices,
    choose: change => setChoices(current => ({ ...current, ...change })),
    subject: useMemo(
      () => ({ plan, looks, isWholePlan, weather, showsDates, showsDestination, hasMark }),
      [plan, looks, isWholePlan, weather, showsDates, showsDestination, hasMark],
    ),
    pages: useMemo(() => cardPages(looks, layout), [looks, layout]),
  };
}
