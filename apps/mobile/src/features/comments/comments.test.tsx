import { screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";

import { buildComment, buildFile, buildFileLink, buildTask } from "@/test/builders";
import { spyOnDialogs } from "@/test/dialog";
import { acceptUploads, pickFile } from "@/test/files";
import { buildTaskMessage, receiveMessage } from "@/test/messages";
import { advanceTime, renderApp } from "@/test/render-app";
import { TEAM_ROWS, TEAMMATE_ID } from "@/test/team";

const task = buildTask({ id: "task-1", assigneeId: TEAMMATE_ID, status: "accepted" });
const taskData = { route: "/task/task-1", tasks: [task], ...TEAM_ROWS };

test("an author edits their comment", async () => {
  const { user } = await renderApp({
    ...taskData,
    comments: [buildComment({ body: "By Monday" })],
  });

  await user.press(screen.getByRole("button", { name: "Your comment" }));
  await user.press(await screen.findByRole("button", { name: "Edit comment" }));
  await user.paste(await screen.findByLabelText("Comment text"), "By Friday");
  await user.press(screen.getByRole("button", { name: "Save" }));

  expect(await screen.findByText("By Friday")).toBeOnTheScreen();
});

test("a deleted comment leaves a mark and takes its file off the task", async () => {
  const { pressDialogButton } = spyOnDialogs();
  const { user } = await renderApp({
    ...taskData,
    comments: [buildComment({ fileIds: ["file-1"] })],
    files: [buildFile({ id: "file-1" })],
    fileLinks: [buildFileLink()],
  });

  await user.press(screen.getByRole("button", { name: "Your comment" }));
  await user.press(await screen.findByRole("button", { name: "Delete comment" }));
  await pressDialogButton("Delete");

  expect(await screen.findByText("Comment deleted")).toBeOnTheScreen();
  expect(screen.queryByText("Proposal.pdf")).not.toBeOnTheScreen();
});

test("a comment takes the first 10 of 11 files that are picked together", async () => {
  const assets = Array.from({ length: 11 }, (_, index) => {
    const file = new File(Paths.cache, `Draft ${index + 1}.pdf`);
    file.create({ overwrite: true });
    return { uri: file.uri, name: `Draft ${index + 1}.pdf`, size: 1024 };
  });
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  const { pressButton } = await renderApp(taskData);

  await pressButton("Add a file to the comment");
  await pressButton("Choose a file");

  expect(await screen.findByText("Draft 10.pdf")).toBeOnTheScreen();
  expect(screen.queryByText("Draft 11.pdf")).not.toBeOnTheScreen();
});

test("the file of an unsent comment survives a restart and is sent with it", async () => {
  const firstLaunch = await renderApp(taskData);
  await pickFile(firstLaunch.user, "Add a file to the comment", { name: "Logo.pdf" });
  firstLaunch.unmount();
  const { pressButton, server } = await renderApp({
    route: taskData.route,
    server: firstLaunch.server,
  });
  acceptUploads(server);

  await pressButton("Send comment");
  await advanceTime(0);

  const [comment] = server.listRows("comments");
  expect(server.listRows("files")).toMatchObject([{ id: comment.fileIds[0], name: "Logo.pdf" }]);
});

test("a comment says that its file is still to arrive", async () => {
  await renderApp({
    ...taskData,
    comments: [buildComment({ authorId: TEAMMATE_ID, fileIds: ["file-1"] })],
  });

  expect(screen.getByText("1 file not uploaded yet")).toBeOnTheScreen();
});

test("a message that arrives while its task is open is read", async () => {
  const { server } = await renderApp(taskData);
  const message = buildTaskMessage(task);

  await receiveMessage(server, message);

  expect(server.getRow("messages", message.id)).toMatchObject({ read: true });
});
