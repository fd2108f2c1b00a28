import {
  customerInputSchema,
  customerSchema,
  idParamsSchema,
  reorderSchema,
  taskDefinitionSchema,
  taskGroupInputSchema,
  taskGroupSchema,
  taskInputSchema,
} from '@doorpost/domain';
import type { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { NO_CONTENT, type Routes } from '../http/routes';
import { addCustomer, changeCustomer, deleteCustomer } from './customers';
import { reorder, type SortedTable } from './sortOrder';
import { hasRow, runEdit, softDelete, type Edit } from './syncedRows';
import { addTaskGroup, changeTaskGroup, deleteTaskGroup } from './taskGroups';
import { addTask, changeTask } from './tasks';

/** One of Setup's lists. Each has the same four routes. */
interface SetupList<Input> {
  path: string;
  table: SortedTable;
  noun: string;
  inputSchema: z.ZodType<Input>;
  changeSchema: z.ZodType<Partial<Input>>;
  rowSchema: z.ZodType;
  add(edit: Edit, input: Input): Promise<object>;
  change(edit: Edit, id: string, input: Partial<Input>): Promise<object>;
  remove(edit: Edit, id: string, deletedAt: Date): Promise<void>;
}

const tags = ['Setup'];

export const setupRoutes: Routes = async (app, dependencies) => {
  addListRoutes(app, dependencies, {
    path: '/customers',
    table: 'customers',
    noun: 'customer',
    inputSchema: customerInputSchema,
    changeSchema: customerInputSchema.partial(),
    rowSchema: customerSchema,
    add: addCustomer,
    change: changeCustomer,
    remove: deleteCustomer,
  });
  addListRoutes(app, dependencies, {
    path: '/task-groups',
    table: 'taskGroups',
    noun: 'task group',
    inputSchema: taskGroupInputSchema,
    changeSchema: taskGroupInputSchema.partial(),
    rowSchema: taskGroupSchema,
    add: addTaskGroup,
    change: changeTaskGroup,
    remove: deleteTaskGroup,
  });
  addListRoutes(app, dependencies, {
    path: '/tasks',
    table: 'tasks',
    noun: 'task',
    inputSchema: taskInputSchema,
    changeSchema: taskInputSchema.partial(),
    rowSchema: taskDefinitionSchema,
    add: addTask,
    change: changeTask,
    remove: (edit, id, deletedAt) => softDelete(edit, 'tasks', id, deletedAt),
  });
};

// The bodies have passed the list's schemas. They are cast because Fastify infers no generic type.
function addListRoutes<Input extends { id?: string }>(
  app: Parameters<Routes>[0],
  { db, now }: Dependencies,
  list: SetupList<Input>,
): void {
  app.post(
    list.path,
    {
      schema: {
        summary: `Add a ${list.noun}`,
        tags,
        body: list.inputSchema,
        response: { 201: list.rowSchema },
      },
    },
    async ({ caller, body }, reply) => {
      const input = body as Input;
      const row = await runEdit(db, caller.orgId, async edit =>
        input.id && (await hasRow(edit, list.table, input.id))
          ? list.change(edit, input.id, input)
          : list.add(edit, input),
      );
      return reply.status(201).send(row);
    },
  );

  app.patch(
    `${list.path}/:id`,
    {
      schema: {
        summary: `Edit a ${list.noun}`,
        tags,
        params: idParamsSchema,
        body: list.changeSchema,
        response: { 200: list.rowSchema },
      },
    },
    ({ caller, params, body }) =>
      runEdit(db, caller.orgId, edit =>
        list.change(edit, params.id, body as Partial<Input>),
      ),
  );

  app.delete(
    `${list.path}/:id`,
    {
      schema: {
        summary: `Delete a ${list.noun}`,
        tags,
        params: idParamsSchema,
        response: NO_CONTENT,
      },
    },
    async ({ caller, params }, reply) => {
      await runEdit(db, caller.orgId, edit =>
        list.remove(edit, params.id, now()),
      );
      return reply.status(204).send();
    },
  );

  app.put(
    `${list.path}/order`,
    {
      schema: {
        summary: `Reorder ${list.noun}s`,
        tags,
        body: reorderSchema,
        response: NO_CONTENT,
      },
    },
    async ({ caller, body }, reply) => {
      await runEdit(db, caller.orgId, edit =>
        reorder(edit, list.table, body.ids),
      );
      return reply.status(204).send();
    },
  );
}
