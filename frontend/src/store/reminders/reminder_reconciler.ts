import type { ServiceAdapters } from '@/adapters/adapters';
import type { PendingReminder } from '@/adapters/reminder_scheduler';
import type { Unsubscribe } from '@/adapters/subscription';
import type { CalendarDate } from '@/domain/dates/calendar_date';
import { HOUR_MS } from '@/domain/dates/time_units';
import { MAX_PENDING_COUNT, selectNearestReminders } from '@/domain/reminders/reminder_limit';
import { getStartDate } from '@/domain/reminders/reminder_time';

import { SerialQueue } from '../serial_queue';
import type { Services } from '../services';
import { ReminderPlanner } from './reminder_planner';
import { ReminderRenderer, type ReminderTexts } from './reminder_renderer';
import { REFILL_DATE } from './reminder_values';

type ReconcilerAdapters = Pick<
  ServiceAdapters,
  'appLifecycle' | 'backgroundRefresh' | 'clock' | 'reminderScheduler'
>;

/** Android can deliver a notification this long after its time, and lists it as pending meanwhile. */
const MAX_DELIVERY_DELAY_MS = HOUR_MS;

interface NotificationPlan {
  notifications: PendingReminder[];
  /** The day of the first reminder that does not fit into the system's limit. */
  refillDate: CalendarDate | null;
}

/** For two notifications of one key, which already determines the profile and the date. */
function isSameNotification(first: PendingReminder, second: PendingReminder | undefined): boolean {
  return (
    first.fireAt === second?.fireAt &&
    first.item.title === second.item.title &&
    first.item.body === second.item.body &&
    first.item.data.familyId === second.item.data.familyId
  );
}

/** True if the plan counts the reminder as fired, but a late alarm or a move east has delayed it. */
function isAwaitingDelivery(
  { item, fireAt }: PendingReminder,
  startDate: CalendarDate,
  now: number,
): boolean {
  const { date } = item.data;
  return date !== undefined && date < startDate && fireAt > now - MAX_DELIVERY_DELAY_MS;
}

/** Keeps the system's pending notifications equal to the plan. It does not depend on React. */
export class ReminderReconciler {
  private readonly planner: ReminderPlanner;
  private readonly queue = new SerialQueue();
  private queuedRun: Promise<void> | null = null;
  private renderer: ReminderRenderer | null = null;
  private channelName: string | null = null;
  private isTaskRegistered: boolean | null = null;

  /** `getTexts` returns the same object until the language or the dataset changes. */
  constructor(
    private readonly adapters: ReconcilerAdapters,
    private readonly services: Services,
    private readonly getTexts: () => ReminderTexts,
  ) {
    this.planner = new ReminderPlanner(services);
  }

  /** Reconciles now and after every change of an input. The next change retries a failed run. */
  start(): Unsubscribe {
    const { deviceValues, notificationPermission, preferences, schedules, session } = this.services;
    const requestRun = (): void => void this.reconcile().catch(() => undefined);
    const subscriptions = [
      schedules.subscribe(requestRun),
      session.store.subscribe(requestRun),
      preferences.store.subscribe(requestRun),
      deviceValues.store.subscribe(requestRun),
      notificationPermission.store.subscribe(requestRun),
      this.adapters.appLifecycle.subscribe((isForeground) => isForeground && requestRun()),
    ];
    requestRun();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  /** Runs are serial, and the calls made during one share the next. */
  reconcile(): Promise<void> {
    this.queuedRun ??= this.queue.run(() => {
      this.queuedRun = null;
      return this.runReconciliation();
    });
    return this.queuedRun;
  }

  private async runReconciliation(): Promise<void> {
    const permissionStatus = await this.services.notificationPermission.refresh();
    const pending = await this.adapters.reminderScheduler.listPending();
    const { status, user } = this.services.session.store.getState();
    if (status === 'loading' || status === 'startup_error') return;

    const isEnabled = user !== null && permissionStatus === 'granted';
    const plan = isEnabled ? this.planNotifications(pending) : null;
    await this.applyDifference(pending, plan?.notifications ?? []);
    await this.planner.saveFirstDates();
    if (plan) await this.saveRefillDate(plan.refillDate);
    await this.setTaskRegistered(isEnabled);
  }

  private planNotifications(pending: PendingReminder[]): NotificationPlan {
    this.services.today.refresh();
    const { today, timeZone } = this.services.today.store.getState();
    const now = this.adapters.clock.now();
    const startDate = getStartDate(today, now, timeZone);
    const leadDays = this.services.preferences.store.getState().reminderLeadDays;
    const delayed = pending.filter((reminder) => isAwaitingDelivery(reminder, startDate, now));
    const storedDate = this.services.deviceValues.get(REFILL_DATE);
    const missedFromDate = storedDate !== null && storedDate < startDate ? storedDate : null;
    const plans = this.planner.listPlans({ leadDays, today, startDate, missedFromDate });
    const nearestExpiry = plans
      .flatMap(({ expiryDate }) => expiryDate ?? [])
      .sort()
      .slice(0, 1);
    const { reminders, refillDate } = selectNearestReminders(
      plans.flatMap((plan) => plan.reminders),
      MAX_PENDING_COUNT - delayed.length - nearestExpiry.length,
    );
    const refillDates = refillDate ? [...nearestExpiry, refillDate] : nearestExpiry;
    const rendered = this.getRenderer(timeZone).renderNotifications(reminders, refillDates);
    return { notifications: [...delayed, ...rendered], refillDate };
  }

  private async saveRefillDate(refillDate: CalendarDate | null): Promise<void> {
    const { deviceValues } = this.services;
    if (deviceValues.get(REFILL_DATE) !== refillDate)
      await deviceValues.set(REFILL_DATE, refillDate);
  }

  private getRenderer(timeZone: string): ReminderRenderer {
    const texts = this.getTexts();
    if (this.renderer?.texts !== texts || this.renderer.timeZone !== timeZone) {
      this.renderer = new ReminderRenderer(texts, timeZone);
    }
    return this.renderer;
  }

  /** Cancels first, so that the system's limit is never exceeded. */
  private async applyDifference(
    pending: PendingReminder[],
    planned: PendingReminder[],
  ): Promise<void> {
    const { clock, reminderScheduler } = this.adapters;
    const pendingByKey = new Map(pending.map((reminder) => [reminder.item.key, reminder]));
    const plannedKeys = new Set(planned.map(({ item }) => item.key));
    for (const key of pendingByKey.keys()) {
      if (!plannedKeys.has(key)) await reminderScheduler.cancel(key);
    }
    if (planned.length > 0) await this.configureChannel();
    for (const reminder of planned) {
      const isScheduled = isSameNotification(reminder, pendingByKey.get(reminder.item.key));
      if (!isScheduled && reminder.fireAt > clock.now()) {
        await reminderScheduler.schedule(reminder.item, reminder.fireAt);
      }
    }
  }

  private async configureChannel(): Promise<void> {
    const { channelName } = this.getTexts();
    if (channelName === this.channelName) return;
    await this.adapters.reminderScheduler.configureChannel(channelName);
    this.channelName = channelName;
  }

  private async setTaskRegistered(isRegistered: boolean): Promise<void> {
    if (isRegistered === this.isTaskRegistered) return;
    const { backgroundRefresh } = this.adapters;
    await (isRegistered ? backgroundRefresh.register() : backgroundRefresh.unregister());
    this.isTaskRegistered = isRegistered;
  }
}
