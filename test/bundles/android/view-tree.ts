import { createStub } from './native-stubs';

export interface ViewNode {
  props: Record<string, unknown>;
  children: ViewNode[];
  instanceHandle: unknown;
}

function flattenNodes(nodes: ViewNode[]): ViewNode[] {
  return nodes.flatMap((node) => [node, ...flattenNodes(node.children)]);
}

/** The texts and accessibility labels of a view and its descendants. */
export function listLabels(view: ViewNode): unknown[] {
  return flattenNodes([view]).flatMap(({ props }) => props.text || props.accessibilityLabel || []);
}

function cloneNode(node: ViewNode, changedProps: object, children: ViewNode[]): ViewNode {
  return { ...node, props: { ...node.props, ...changedProps }, children };
}

/** A Fabric UI manager that keeps the views in memory. It does no layout. */
export function createViewTree(onCommit: (views: ViewNode[]) => void) {
  let dispatchEvent: (instanceHandle: unknown, type: string, payload: object) => void;
  const uiManager = createStub({
    createNode(
      _tag: number,
      _viewName: string,
      _rootTag: number,
      props: object,
      instanceHandle: unknown,
    ): ViewNode {
      return { props: { ...props }, children: [], instanceHandle };
    },
    cloneNodeWithNewChildren: (node: ViewNode) => cloneNode(node, {}, []),
    cloneNodeWithNewProps: (node: ViewNode, props: object) => cloneNode(node, props, node.children),
    cloneNodeWithNewChildrenAndProps: (node: ViewNode, props: object) => cloneNode(node, props, []),
    appendChild: (parent: ViewNode, child: ViewNode) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (childSet: ViewNode[], child: ViewNode) => childSet.push(child),
    completeRoot: (_rootTag: number, childSet: ViewNode[]) => onCommit(flattenNodes(childSet)),
    registerEventHandler: (handler: typeof dispatchEvent) => (dispatchEvent = handler),
    unstable_getCurrentEventPriority: () => null,
  });
  return {
    uiManager,
    sendEvent: (view: ViewNode, type: string, payload = {}) =>
      dispatchEvent(view.instanceHandle, type, payload),
  };
}
