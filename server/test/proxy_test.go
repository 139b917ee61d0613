package test

import (
	"io"
	"net"
	"net/url"
	"strconv"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"
)

// tcpProxy stands between a server and PostgreSQL or Redis, so that a test can cause an outage.
type tcpProxy struct {
	// url is the service's URL with the proxy as its host.
	url string

	mutex       sync.Mutex
	isDown      bool
	connections []net.Conn
}

func (d *deployment) startPostgresProxy() *tcpProxy {
	target, err := pgconn.ParseConfig(d.database.URL)
	require.NoError(d.t, err)
	network, address := pgconn.NetworkAddress(target.Host, target.Port)
	proxyURL := &url.URL{Scheme: "postgres", User: url.UserPassword(target.User, target.Password), Path: "/" + target.Database}
	return startProxy(d.t, proxyURL, network, address)
}

func (d *deployment) startRedisProxy() *tcpProxy {
	target := d.database.Redis.Options()
	proxyURL := &url.URL{Scheme: "redis", User: url.UserPassword(target.Username, target.Password), Path: "/" + strconv.Itoa(target.DB)}
	return startProxy(d.t, proxyURL, target.Network, target.Addr)
}

func startProxy(t *testing.T, proxyURL *url.URL, targetNetwork, targetAddress string) *tcpProxy {
	listener := listenOnLoopback(t)
	proxyURL.Host = listener.Addr().String()
	proxy := &tcpProxy{url: proxyURL.String()}
	t.Cleanup(func() {
		_ = listener.Close()
		proxy.disconnect()
	})
	go func() {
		for {
			incoming, err := listener.Accept()
			if err != nil {
				return
			}
			proxy.forwardConnection(incoming, targetNetwork, targetAddress)
		}
	}()
	return proxy
}

func (p *tcpProxy) forwardConnection(incoming net.Conn, targetNetwork, targetAddress string) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.isDown {
		_ = incoming.Close()
		return
	}
	outgoing, err := new(net.Dialer).Dial(targetNetwork, targetAddress)
	if err != nil {
		_ = incoming.Close()
		return
	}
	p.connections = append(p.connections, incoming, outgoing)
	go copyAndClose(outgoing, incoming)
	go copyAndClose(incoming, outgoing)
}

func copyAndClose(destination, source net.Conn) {
	_, _ = io.Copy(destination, source)
	_ = destination.Close()
}

// disconnect closes every connection, and each new one until restore is called.
func (p *tcpProxy) disconnect() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDown = true
	for _, connection := range p.connections {
		_ = connection.Close()
	}
	p.connections = nil
}

func (p *tcpProxy) restore() {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.isDown = false
}
