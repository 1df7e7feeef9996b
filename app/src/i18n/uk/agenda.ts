import type { Translation } from '../catalog';
import type { agenda as source } from '../en/agenda';

export const agenda: Translation<typeof source> = {
  addToCalendar: 'Додати в календар',
  today: 'Сьогодні',
  previousWeek: 'Попередній тиждень',
  nextWeek: 'Наступний тиждень',
  goToDate: 'Перейти до %{date}',
  entryCount: {
    one: '%{count} запис',
    few: '%{count} записи',
    many: '%{count} записів',
  },
  twoJobs: 'Дві роботи в один день',
  jobCount: {
    one: '%{count} робота в один день',
    few: '%{count} роботи в один день',
    many: '%{count} робіт в один день',
  },
  freeDay: 'На цей день нічого не заплановано',
  conflict: {
    oneDay: 'На цей день у вас уже є робота: «%{title}».',
    severalDays: 'На ці дні у вас уже є робота: «%{title}».',
    otherCount: 'І\u00A0ще\u00A0%{count}.',
  },
  booking: {
    renter: {
      pick_up: 'Забрати: %{name}',
      return: 'Повернути: %{name}',
    },
    owner: {
      pick_up: 'Видати: %{name}',
      return: 'Прийняти назад: %{name}',
    },
  },
  projectWith: 'Проєкт · %{name}',
  until: 'до %{end}',
  allDay: 'увесь день',
  asOrganizer: 'ви організовуєте',
  asParticipant: 'ви берете участь',
  inRole: 'ваша роль: %{role}',
  empty: {
    title: 'До кінця тижня планів немає',
    message: 'Тут за датами з’являються ваші проєкти, оренда та події.',
  },
};
